import Mustache from 'mustache';
import { t } from '../../../i18n';
import { paperColors } from '../../../shared/theme';
import { SYMBOL_STROKE_WIDTH, SYMBOL_VIEW_BOX } from './sheetSymbols';
import type { DirectionsSheet } from './types';

const STYLE_SHEET = `
@page {
  size: letter;
  margin: 0.6in;
  @bottom-right { content: counter(page) " / " counter(pages); font: 11pt sans-serif; }
}
body {
  margin: 0;
  background: ${paperColors.background};
  color: ${paperColors.text};
  font: 14pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  -webkit-print-color-adjust: exact;
}
p { margin: 0; }
svg {
  flex: none;
  width: 20pt;
  height: 20pt;
  fill: none;
  stroke: currentColor;
  stroke-width: ${SYMBOL_STROKE_WIDTH};
  stroke-linecap: round;
  stroke-linejoin: round;
}
.row { display: flex; align-items: center; gap: 10pt; padding: 4pt 0; break-inside: avoid; }
.content { flex: 1; min-width: 0; overflow-wrap: break-word; }
.detail { font-size: 13pt; }
.number { flex: none; min-width: 26pt; text-align: right; }
.distance { flex: none; min-width: 60pt; text-align: right; }
.route-mile, .prefix { font-size: 11pt; }
.text { font-weight: bold; }
.header { padding: 0; }
.header .text { margin-bottom: 4pt; font-size: 26pt; line-height: 1.15; }
.notice { margin-top: 12pt; padding: 8pt 12pt; border: 2pt solid; }
.section { padding-top: 18pt; border-bottom: 2pt solid; }
.section .text { font-size: 20pt; }
.section, .leg { padding-right: 8pt; break-after: avoid; }
.section .content, .leg .content { display: flex; align-items: baseline; justify-content: space-between; gap: 12pt; }
.section .detail, .leg .detail { flex: none; }
.leg { padding-top: 10pt; }
.leg .text { min-width: 0; }
.maneuver { padding: 4pt 8pt 4pt 5pt; border-top: 0.75pt solid ${paperColors.rule}; }
.maneuver .text, .credit .text { font-weight: normal; }
.maneuver ~ .warning { margin: 2pt 0 6pt 33pt; padding: 4pt 7pt; border: 1.5pt solid; break-before: avoid; }
.stop { padding: 8pt 8pt 8pt 0; border-left: 5pt solid; background: ${paperColors.band}; break-before: avoid; }
.stop svg:first-child { margin-left: 36pt; }
.stop .text { font-size: 16pt; }
.credit { padding-top: 16pt; font-size: 11pt; break-before: avoid; }
`;

const TEMPLATE = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>{{title}}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
{{#rows}}
<div class="row {{kind}}">
{{#step}}<b class="number">{{number}}</b>{{/step}}
{{#symbolPath}}<svg viewBox="${SYMBOL_VIEW_BOX}"><path d="{{symbolPath}}"/></svg>{{/symbolPath}}
<div class="content"><p class="text">{{text}}</p>{{#details}}<p class="detail">{{.}}</p>{{/details}}</div>
{{#step}}<div class="distance">
{{#distance}}<span class="prefix">{{distancePrefix}}</span> <b>{{distance}}</b>{{/distance}}
<p class="route-mile">{{routeMile}}</p>
</div>{{/step}}
</div>
{{/rows}}
</body>
</html>`;

/** A self-contained document for printing and for the PDF. Mustache escapes every value. */
export function renderSheetHtml(sheet: DirectionsSheet): string {
  return Mustache.render(TEMPLATE, { ...sheet, distancePrefix: t('directions.distancePrefix') });
}
