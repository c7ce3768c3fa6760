import type { Language } from '@spotset/core';
import { html, type Html } from './html.js';

// prettier-ignore
const style = html`<style>
*{box-sizing:border-box;margin:0}
body{max-width:480px;margin:auto;padding:16px 24px 32px;background:#000;color:#fff;font:15px/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
header{padding:12px 0 20px;color:#949494;font-size:11px;font-weight:700;letter-spacing:.1em;text-transform:uppercase}
a{padding:12px;color:#9394ff;text-align:center}
main,section,form{display:grid;gap:12px}
section{padding:20px;border-radius:16px;background:#161616}
h1{font-size:32px;font-weight:800;line-height:1.15;letter-spacing:-.03em}
h2,strong{font-size:22px;font-weight:800;line-height:1.25;letter-spacing:-.02em}
p,label{color:#b8b8b8}
small{color:#949494;font-size:13px;text-align:center}
svg{width:64px;height:64px;fill:none;stroke:currentColor;stroke-width:1.8;stroke-linecap:round;stroke-linejoin:round}
button,input{width:100%;min-height:56px;border:0;border-radius:12px;font:600 17px system-ui,sans-serif}
button{background:#fff;color:#000;cursor:pointer}
button:active{transform:scale(.97)}
input{border:1px solid #6b6b6b;background:#0d0d0d;color:#fff;font-size:28px;letter-spacing:.3em;text-align:center}
.quiet{background:#1f1f1f;color:#fff}
.lead{justify-items:center;gap:8px;padding:28px 20px;text-align:center}
.yes{background:#34d399}
.no{background:#f87171}
.yes,.no,.no p{color:#000}
.terms{white-space:pre-line}
.good,.wait,.bad{padding:14px 16px;border-radius:12px;font-weight:600}
.good{background:#34d39924;color:#34d399;font-size:17px}
.wait{background:#fbbf2424;color:#fbbf24}
.bad{background:#f8717124;color:#f87171}
@media(max-width:300px){body,section,.lead,.good,.wait,.bad{padding-inline:8px}h1{font-size:20px}h2,strong{font-size:18px}}
</style>`;

/** One request: no script, font or picture, and an empty icon so that none is fetched. */
export function pageFrame(language: Language, clubName: string, content: Html): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="color-scheme" content="dark" />
        <link rel="icon" href="data:," />
        <title>${clubName}</title>
        ${style}
      </head>
      <body>
        <header>${clubName}</header>
        <main>${content}</main>
      </body>
    </html>`.markup;
}
