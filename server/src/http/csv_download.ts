import type { Response } from 'express';
import Papa from 'papaparse';
import { z } from 'zod';

/** Text that a spreadsheet would run. Leading apostrophes count too, so that escaping can be undone exactly. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;
/** Excel reads a file as UTF-8 only with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

export const CSV_DOWNLOAD_OPEN_API = {
  responses: { 200: { description: 'A UTF-8 CSV file', content: { 'text/csv': { schema: z.string() } } } },
};

export function sendCsv(response: Response, fileName: string, rows: string[][]): void {
  response
    .attachment(fileName)
    .status(200)
    .send(`${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`);
}

/** Removes the apostrophe that `sendCsv` puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
