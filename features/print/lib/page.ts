import { clsx } from 'clsx';
import { escape } from 'html-escaper';

import type { TableCell, TableSection } from '@/shared/content/types';

/** In points. */
export const PAGE_MARGIN = 42;

const STYLE = `
@page { margin: ${PAGE_MARGIN}pt; }
body { margin: 0; color: #000; font: 9.5pt/1.35 "Hiragino Sans", "Noto Sans JP", "Noto Sans CJK JP", sans-serif; }
h1 { margin: 0 0 8pt; font-size: 15pt; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 2pt 8pt 2pt 0; border-bottom: 0.5pt solid #bbb; text-align: left; }
thead th { border-bottom: 1pt solid #000; font-size: 8.5pt; }
.section { break-after: avoid; page-break-after: avoid; }
.section th { padding-top: 9pt; font-size: 11pt; }
.glyph { width: 36pt; font-size: 16pt; line-height: 1.2; }
.last { padding-right: 0; text-align: right; }
small { margin-left: 8pt; color: #444; font-size: 8.5pt; }`;

const cellHtml = ({ text, details }: TableCell): string =>
  [escape(text), ...details.map((detail) => `<small>${escape(detail)}</small>`)].join(' ');

/** A printable page of sections that share their columns, as one table, so that its header repeats on every sheet. */
export function indexHtml(title: string, sections: TableSection[]): string {
  const { columns } = sections[0];
  const last = columns.length - 1;
  const header = columns.map(({ name }, nth) => `<th class="${clsx({ last: nth === last })}">${escape(name)}</th>`);
  const rowHtml = (cells: TableCell[]): string =>
    cells
      .map(
        (cell, nth) =>
          `<td class="${clsx({ glyph: columns[nth].isGlyph, last: nth === last })}">${cellHtml(cell)}</td>`,
      )
      .join('');
  const rows = sections.flatMap((section) => [
    `<tr class="section"><th colspan="${columns.length}">${escape(section.title)}</th></tr>`,
    ...section.rows.map((cells) => `<tr>${rowHtml(cells)}</tr>`),
  ]);
  return `<!DOCTYPE html>
<html lang="ja">
<head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style></head>
<body>
<h1>${escape(title)}</h1>
<table>
<thead><tr>${header.join('')}</tr></thead>
<tbody>
${rows.join('\n')}
</tbody>
</table>
</body>
</html>`;
}
