import { markup } from '../markup';

export const PAGE_MARGIN_PT = 36;

/** Color is in borders and SVG fills only, since print engines drop backgrounds by default. */
export const STYLESHEET = markup`
@page {
  margin: ${PAGE_MARGIN_PT}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #59616b; }
}
:root { --ink: #12161b; --muted: #59616b; --rule: #d5dae0; --accent: #1268b3; }
* { margin: 0; box-sizing: border-box; }
body {
  color: var(--ink);
  font: 9pt/1.28 -apple-system, Roboto, system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}

header p { color: var(--muted); font-size: 11pt; }
header .brand { color: var(--accent); font-size: 9pt; font-weight: 700; }
h1 { margin: 2pt 0; font-size: 24pt; line-height: 1.15; letter-spacing: -0.4pt; }
h2 { margin-top: 14pt; font-size: 13pt; break-after: avoid; }
dl { display: flex; flex-wrap: wrap; gap: 6pt 24pt; margin: 14pt 0; }
dt { color: var(--muted); font-size: 8pt; }
dd { font-size: 13pt; font-weight: 700; }

.profile { display: block; width: 100%; overflow: visible; }
.profile .area { fill: #dcecfb; }
.profile .line { fill: none; stroke: var(--accent); stroke-width: 1.5; stroke-linejoin: round; }
.profile .grid { stroke: var(--rule); stroke-width: 0.5; }
.profile .stem { stroke: var(--muted); stroke-width: 0.5; stroke-dasharray: 1 2; }
.profile .tick { fill: var(--muted); font-size: 10px; }
.marker text { fill: var(--ink); font-size: 9.5px; font-weight: 700; text-anchor: middle; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, section ~ section { break-inside: avoid; }
th, td { padding: 4pt 8pt 4pt 0; text-align: left; vertical-align: top; }
th { border-bottom: 1pt solid var(--ink); color: var(--muted); font-size: 8pt; font-weight: 600; }
td { border-bottom: 0.5pt solid var(--rule); }
th:last-child, td:last-child { padding-right: 0; }
td svg { display: block; width: 18pt; }
th.marker { width: 26pt; }
th.distance { width: 84pt; }
th.planned { width: 60pt; }
th.cue, th.aidStation, th.from { width: 102pt; }
th.alert { width: 54pt; }

.strong { font-weight: 700; }
.muted { color: var(--muted); font-size: 8pt; }
.note { font-style: italic; white-space: pre-line; }
.warning { color: #b3261e; font-weight: 700; }
.task { display: inline-block; max-width: 100%; padding-right: 9pt; }
.task::before {
  content: "";
  display: inline-block;
  width: 6pt;
  height: 6pt;
  margin-right: 4pt;
  border: 0.75pt solid var(--ink);
  border-radius: 1.5pt;
}
`;
