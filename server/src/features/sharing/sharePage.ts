// The page behind a shared link. Mustache escapes every value, so people's text stays text.
import { DARK_PALETTE, PALETTE, paletteCss } from '@nearby/core';
import Mustache from 'mustache';

export interface SharedActivity {
  id: string;
  title: string;
  category: string;
  when: string;
  town: string | null;
  photoUrl: string | null;
  /** "Cancelled" or "Ended". */
  notice: string | null;
  isCancelled: boolean;
  /** For link previews. */
  summary: string;
}

const STYLE = `${paletteCss()}
  * { box-sizing: border-box; margin: 0 }
  body { min-height: 100vh; padding: 0 16px 32px; color: var(--ink); font: 600 16px/1.4 system-ui, sans-serif;
    background: linear-gradient(var(--headerTop), var(--headerBottom)) top / 100% 200px no-repeat, var(--page) }
  header, main { max-width: 440px; margin: auto }
  header { padding: 24px 4px 16px; color: var(--white); font-size: 22px; font-weight: 900 }
  main { overflow: hidden; border-radius: 24px; background: var(--card); box-shadow: 0 8px 28px var(--shadow) }
  img { display: block; width: 100%; aspect-ratio: 3 / 2; object-fit: cover }
  section { display: grid; gap: 10px; padding: 20px; overflow-wrap: anywhere }
  h1 { font-size: 24px; font-weight: 900; line-height: 1.2 }
  p { color: var(--muted) }
  .chip { display: inline-block; padding: 5px 12px; border-radius: 99px; color: var(--brand);
    background: var(--tint); font-size: 13px; font-weight: 800 }
  .notice { color: var(--danger); background: var(--dangerSoft) }
  .cancelled { text-decoration: line-through }
  a { display: grid; place-items: center; min-height: 52px; padding: 8px 16px; border-radius: 16px;
    color: var(--brand); background: var(--tint); font-weight: 800; text-align: center; text-decoration: none }
  a:active { transform: scale(0.98) }
  .main { margin-top: 8px; color: var(--white); background: linear-gradient(135deg, var(--rose), var(--magenta)) }`;

const TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${DARK_PALETTE.headerTop}">
<meta name="theme-color" content="${PALETTE.headerTop}">
{{#activity}}
<title>{{title}} · Nearby</title>
<meta name="description" content="{{summary}}">
<meta property="og:site_name" content="Nearby">
<meta property="og:type" content="website">
<meta property="og:url" content="{{baseUrl}}/a/{{id}}">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{summary}}">
{{#photoUrl}}
<meta property="og:image" content="{{baseUrl}}{{photoUrl}}">
<meta name="twitter:card" content="summary_large_image">
{{/photoUrl}}
{{/activity}}
{{^activity}}
<title>Not available · Nearby</title>
{{/activity}}
<style>${STYLE}</style>
</head>
<body>
<header>Nearby</header>
<main>
{{#activity}}
{{#photoUrl}}<img src="{{photoUrl}}" alt="">{{/photoUrl}}
<section>
<div><span class="chip">{{category}}</span> {{#notice}}<span class="chip notice">{{notice}}</span>{{/notice}}</div>
<h1 dir="auto"{{#isCancelled}} class="cancelled"{{/isCancelled}}>{{title}}</h1>
<p>{{when}}</p>
{{#town}}<p>In {{town}}</p>{{/town}}
<a class="main" href="nearby://activity/{{id}}">Open in the app</a>
<a href="/app/activity/{{id}}">Continue in the browser</a>
</section>
{{/activity}}
{{^activity}}
<section>
<h1>This activity is not available</h1>
<p>It may have been removed, or the link is incomplete.</p>
<a class="main" href="/app/">Find something else to do</a>
</section>
{{/activity}}
</main>
</body>
</html>
`;

// Mustache's own escaping also turns "/" into an entity, which some link previewers leave as it is.
const escape = (value: unknown) => Mustache.escape(value).replaceAll('&#x2F;', '/');

export const renderSharePage = (activity: SharedActivity | undefined, baseUrl: string) =>
  Mustache.render(TEMPLATE, { activity, baseUrl }, {}, { escape });
