/** Numbers are written as numbers, text as text, and null as an empty cell. */
export type Cell = string | number | null;

/** Without this mark Excel reads UTF-8 as the computer's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run as a formula, even inside quotes. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

/** A spreadsheet that writes decimals with a comma expects semicolons between its cells. */
export function toCsv(rows: readonly (readonly Cell[])[], decimalMark: string): string {
  const decimalComma = decimalMark === ',';
  const write = (cell: Cell): string => {
    if (typeof cell === 'number') return String(cell).replace('.', decimalComma ? ',' : '.');
    if (!cell) return '';
    return `"${FORMULA_START.test(cell) ? "'" : ''}${cell.replace(/"/g, '""')}"`;
  };
  const lines = rows.map((row) => `${row.map(write).join(decimalComma ? ';' : ',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
