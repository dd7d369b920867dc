import type { roadBook } from '../../../locales/en/roadBook';
import type { ExportContext } from '../exportContext';
import { markup, type Markup, type MarkupValue } from '../markup';

/** Names a column's heading, and its class in the stylesheet. */
type ColumnName = keyof typeof roadBook.columns;

/** Every row of a table has the same columns, in the same order. */
export type TableRow = Partial<Record<ColumnName, MarkupValue>>;

export function renderSection(title: string, content: MarkupValue, itemCount = 0): Markup {
  return markup`<section><h2>${title}${itemCount > 0 && markup` <span class="pill">${itemCount}</span>`}</h2>${content}</section>`;
}

/** An empty table says that the data has nothing, never that the road has nothing. */
function renderTable(rows: TableRow[], { t }: ExportContext): Markup {
  if (rows.length === 0) return markup`<p class="muted">${t('roadBook.noneKnown')}</p>`;
  const columns = Object.keys(rows[0]) as ColumnName[];
  const headings = columns.map((column) => markup`<th class="${column}">${t(`roadBook.columns.${column}`)}</th>`);
  const bodyRows = rows.map(
    (row) => markup`<tr>${columns.map((column) => markup`<td class="${column}">${row[column]}</td>`)}</tr>\n`,
  );
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

export function renderTableSection(title: string, rows: TableRow[], context: ExportContext, leadText?: string): Markup {
  const lead = leadText && markup`<p class="lead">${leadText}</p>`;
  return renderSection(title, [lead, renderTable(rows, context)], rows.length);
}

export function renderTitledText(title: string, details: string): Markup {
  return markup`<b>${title}</b> <span class="muted">${details}</span>`;
}

export function formatKm(distanceAlongM: number, { formatter }: ExportContext): string {
  return formatter.formatNumber(distanceAlongM / 1_000, 1);
}

/** "P1, P3": each prescription is printed once, and rows refer to it by its number. */
export function formatPrescriptionNumbers(prescriptionIds: string[], { check }: ExportContext): string {
  return check.prescriptions
    .flatMap(({ id }, index) => (prescriptionIds.includes(id) ? `P${index + 1}` : []))
    .join(', ');
}
