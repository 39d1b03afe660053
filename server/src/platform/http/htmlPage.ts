// The frame of the pages that need no account. Mustache escapes every value, so text stays text.
import { DARK_PALETTE, PALETTE, paletteCss } from '@nearby/core';
import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';

/** Each part is a Mustache template. */
export interface HtmlPage {
  title: string;
  head?: string;
  main: string;
}

/** The options of a route that answers a page, and is no part of the API. */
export const PAGE_ROUTE = { config: { access: 'public' }, schema: { hide: true } } as const;

const STYLE = `${paletteCss()}
  * { box-sizing: border-box; margin: 0 }
  body { padding-bottom: 16px; color: var(--ink); background: var(--page);
    font: 16px/1.5 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif }
  header { padding: 12px 0 76px; border-radius: 0 0 26px 26px;
    background: linear-gradient(var(--headerTop), var(--headerBottom)) }
  header a, main, footer { width: min(100% - 32px, var(--width, 680px)); margin-inline: auto }
  header a { display: flex; align-items: center; gap: 8px; min-height: 48px; color: var(--white);
    font-size: 22px; font-weight: 900; text-decoration: none }
  main { margin-top: -64px; overflow: hidden; overflow-wrap: anywhere; border-radius: 24px;
    background: var(--card); box-shadow: 0 8px 28px var(--shadow) }
  section, ul, ol { display: grid; gap: 10px }
  section { padding: 20px }
  ul, ol { padding-left: 22px }
  li::marker { color: var(--brand); font-weight: 800 }
  h1 { font-size: 24px; font-weight: 900; line-height: 1.2 }
  h2 { margin-top: 14px; font-size: 19px; font-weight: 900; line-height: 1.3 }
  dt { padding-top: 10px; border-top: 1px solid var(--hairline); font-weight: 700 }
  dd { padding-bottom: 10px; color: var(--muted) }
  a { color: var(--brand); font-weight: 700 }
  .button { display: grid; place-items: center; min-height: 52px; padding: 8px 16px; border-radius: 16px;
    background: var(--tint); font-weight: 800; text-align: center; text-decoration: none }
  .button:active { transform: scale(0.98) }
  .main { margin-top: 8px; color: var(--white); background: linear-gradient(135deg, var(--rose), var(--magenta)) }
  footer { display: flex; flex-wrap: wrap; justify-content: center; padding-top: 8px; font-size: 13px }
  footer a { padding: 13px 10px; color: var(--muted) }`;

const PIN = `<svg width="20" height="26" viewBox="0 0 20 26" aria-hidden="true"><path fill="currentColor" fill-rule="evenodd"
 d="M10 26C4 20 0 15 0 10a10 10 0 0 1 20 0c0 5-4 10-10 16zM10 6a4 4 0 0 0 0 8a4 4 0 0 0 0-8z"/></svg>`;

const FRAME = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" media="(prefers-color-scheme: dark)" content="${DARK_PALETTE.headerTop}">
<meta name="theme-color" content="${PALETTE.headerTop}">
<title>{{> title}} · Nearby</title>
<link rel="icon" href="/app/favicon.ico">
<style>${STYLE}</style>
{{> head}}
</head>
<body>
<header><a href="/app/">${PIN}Nearby</a></header>
<main>
{{> main}}
</main>
<footer>
<a href="/rules">Community rules</a>
<a href="/privacy">Privacy</a>
</footer>
</body>
</html>
`;

// Mustache's own escaping also turns "/" into an entity, which some link previewers leave as it is.
const escape = (value: unknown) => Mustache.escape(value).replaceAll('&#x2F;', '/');

export const sendPage = (reply: FastifyReply, page: HtmlPage, values: object = {}) =>
  reply
    .header('cache-control', 'no-cache')
    .type('text/html; charset=utf-8')
    .send(Mustache.render(FRAME, values, { ...page }, { escape }));
