import { LIGHT_THEME } from '../../../constants/theme';
import { PDF_PAGE } from '../../../platform/documents';
import { buildMarkup } from '../markup';

const { colors, tones, gradient, map } = LIGHT_THEME;

/** Every color comes with words, so that a black-and-white print loses nothing. */
export const STYLESHEET = buildMarkup`
@page {
  size: A4;
  margin: ${PDF_PAGE.marginPt}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${colors.mutedText}; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; font: 10pt/1.35 -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
p { margin: 4pt 0; }
h1 { margin: 2pt 0; font-size: 21pt; line-height: 1.15; }
h2 { margin: 16pt 0 4pt; color: ${tones.brand.text}; font-size: 13pt; }
h2, thead { break-after: avoid; }
tr, .clauses { break-inside: avoid; }
header { padding: 14pt 16pt; border-radius: 12pt; color: ${colors.onGradient}; background: linear-gradient(90deg, ${gradient[0]}, ${gradient[1]}); }
.muted { color: ${tones.neutral.text}; }

.figures { display: flex; gap: 5pt; margin: 8pt 0; }
.figures div { flex: auto; padding: 6pt 8pt; border: 1px solid ${map.roadCasing}; border-radius: 8pt; font-size: 8.5pt; white-space: nowrap; }
.figures b { display: block; font-size: 13pt; }
.summary { padding: 8pt 12pt; border-radius: 8pt; }
.summary b { display: block; font-size: 12pt; }
.sketch { display: block; width: 100%; margin-top: 8pt; border: 1px solid ${map.roadCasing}; border-radius: 10pt; }
.pill { padding: 1pt 6pt; border-radius: 8pt; font-size: 9pt; font-weight: 600; white-space: nowrap; }
.pill, .neutral { color: ${tones.neutral.text}; background: ${tones.neutral.tint}; }
.brand { color: ${tones.brand.text}; background: ${tones.brand.tint}; }
.warning { color: ${tones.warning.text}; background: ${tones.warning.tint}; }
.error { color: ${tones.error.text}; background: ${tones.error.tint}; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { border-bottom: 1.5px solid ${colors.text}; font-size: 8.5pt; text-align: left; }
td { border-bottom: 1px solid ${map.roadCasing}; }
th, td { padding: 3.5pt 5pt; }
thead td { padding: 0; border: 0; }
.km { width: 52pt; text-align: right; white-space: nowrap; }
td.km { font-weight: 700; }
.coordinates { width: 102pt; font-size: 8.5pt; }
.limits { width: 200pt; }
.limits div + div { margin-top: 2pt; }
.measuredHeight { width: 92pt; }
td.measuredHeight { border: 1px solid ${colors.mutedText}; }
.network, .prescriptions { width: 110pt; }
.nextDistance { width: 66pt; text-align: right; }
.entry { display: flex; align-items: center; gap: 7pt; }
.reminder { display: flex; flex-wrap: wrap; gap: 0 7pt; padding-left: 25pt; }
.arrow { flex: none; width: 18pt; height: 18pt; fill: none; stroke: ${colors.text}; stroke-width: 4.5; stroke-linecap: round; stroke-linejoin: round; }

.prescription { margin: 8pt 0; padding-left: 9pt; border-left: 3pt solid ${tones.accent.solid}; }
.prescription p { white-space: pre-line; }
.prescription div { break-after: avoid; }
.clauses { font-size: 9pt; }
`;
