import type { roadBook } from '../../../locales/en/roadBook';
import type { ExportContext } from '../exportContext';
import { buildMarkup, type Markup, type MarkupValue } from '../markup';

/** Names a column's heading, and its class in the stylesheet. */
type ColumnName = keyof typeof roadBook.columns;

/** Every row of a table has the same columns, in the same order. */
export type TableRow = Partial<Record<ColumnName, MarkupValue>>;

export function renderSection(title: string, content: MarkupValue): Markup {
  return buildMarkup`<section><h2>${title}</h2>${content}</section>`;
}

/**
 * The title is part of the table's head, so that each page of a long table repeats it. Without rows, the section says
 * that the data has nothing, never that the road has nothing.
 */
export function renderTableSection(title: string, rows: TableRow[], { t }: ExportContext, leadText?: string): Markup {
  const lead = leadText && buildMarkup`<p class="muted">${leadText}</p>`;
  if (rows.length === 0)
    return renderSection(title, buildMarkup`<p class="muted">${t('roadBook.noneKnown')}</p>${lead}`);

  const columns = Object.keys(rows[0]) as ColumnName[];
  const renderCells = (row: TableRow): Markup[] =>
    columns.map((column) => buildMarkup`<td class="${column}">${row[column]}</td>`);
  return buildMarkup`<section><table>
    <colgroup>${columns.map((column) => buildMarkup`<col class="${column}">`)}</colgroup>
    <thead>
      <tr><td colspan="${columns.length}"><h2>${title} <span class="pill">${rows.length}</span></h2>${lead}</td></tr>
      <tr>${columns.map((column) => buildMarkup`<th class="${column}">${t(`roadBook.columns.${column}`)}</th>`)}</tr>
    </thead>
    <tbody>${rows.map((row) => buildMarkup`<tr>${renderCells(row)}</tr>`)}</tbody>
  </table></section>`;
}

export function renderTitledText(title: string, details: string | null): Markup {
  return buildMarkup`<b>${title}</b>${details && buildMarkup`<span class="muted"> · ${details}</span>`}`;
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
