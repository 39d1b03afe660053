// The page behind a shared link. Its main button needs no app.
import type { HtmlPage } from '../../platform/http/htmlPage';

export interface SharedActivity {
  id: string;
  title: string;
  category: string;
  gradient: string;
  when: string;
  town: string | null;
  photoUrl: string | null;
  /** "Cancelled", "Ended", "Started" or "Full". */
  notice: string | null;
  spotsLeft: string | null;
  restrictions: string[];
  isCancelled: boolean;
  /** For link previews. */
  summary: string;
}

const HEAD = `<meta name="robots" content="noindex">
<style>
  body { --width: 440px }
  .art { position: relative; display: grid; min-height: 190px; color: var(--white) }
  .photo { min-height: 260px }
  .art img { position: absolute; width: 100%; height: 100%; object-fit: cover }
  .art section { position: relative; align-content: space-between; gap: 40px;
    background: linear-gradient(transparent, rgba(0, 0, 0, 0.3)) }
  .photo section { background: linear-gradient(rgba(0, 0, 0, 0.15), rgba(0, 0, 0, 0.8)) }
  .chips { display: flex; flex-wrap: wrap; gap: 8px }
  .chips:empty { display: none }
  .chip { padding: 5px 12px; border-radius: 15px; color: var(--brand); background: var(--tint);
    font-size: 13px; font-weight: 800 }
  .glass { color: var(--white); background: var(--backdrop) }
  .notice { color: var(--danger); background: var(--dangerSoft) }
  .free { color: var(--success); background: var(--successSoft) }
  .cancelled { text-decoration: line-through }
  .muted { color: var(--muted) }
  .chips .button { flex: 1 1 140px; min-height: 44px; border: 1px solid var(--outline); color: var(--ink);
    background: none; font-size: 14px }
</style>`;

export const SHARE_PAGE: HtmlPage = {
  title: '{{title}}',
  head: `${HEAD}
<meta name="description" content="{{summary}}">
<meta property="og:site_name" content="Nearby">
<meta property="og:type" content="website">
<meta property="og:url" content="{{baseUrl}}/a/{{id}}">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{summary}}">
{{#photoUrl}}
<meta property="og:image" content="{{baseUrl}}{{photoUrl}}">
<meta name="twitter:card" content="summary_large_image">
{{/photoUrl}}`,
  main: `<div class="art{{#photoUrl}} photo{{/photoUrl}}" style="background: linear-gradient(135deg, {{gradient}})">
{{#photoUrl}}<img src="{{photoUrl}}" alt="">{{/photoUrl}}
<section>
<p class="chips"><span class="chip glass">{{category}}</span>{{#notice}}<span class="chip notice">{{.}}</span>{{/notice}}</p>
<h1 dir="auto"{{#isCancelled}} class="cancelled"{{/isCancelled}}>{{title}}</h1>
</section>
</div>
<section>
<p><strong>{{when}}</strong>{{#town}}<br><span class="muted">In {{.}}</span>{{/town}}</p>
<p class="chips">{{#spotsLeft}}<span class="chip free">{{.}}</span>{{/spotsLeft}}{{#restrictions}}<span class="chip">{{.}}</span>{{/restrictions}}</p>
<a class="button main" href="/app/activity/{{id}}">Continue in the browser</a>
<a class="button" href="nearby://activity/{{id}}">Open in the app</a>
<p class="chips">{{#stores}}<a class="button" href="{{url}}">{{label}}</a>{{/stores}}</p>
</section>`,
};

export const UNAVAILABLE_PAGE: HtmlPage = {
  title: 'Not available',
  head: HEAD,
  main: `<section>
<h1>This activity is not available</h1>
<p class="muted">It may have been removed, or the link is incomplete.</p>
<a class="button main" href="/app/">Find something else to do</a>
</section>`,
};
