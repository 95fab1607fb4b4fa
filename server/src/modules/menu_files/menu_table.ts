import Papa from 'papaparse';
import { createFieldError } from '../../http/api_error.ts';
import { unescapeFormula } from '../../http/csv_download.ts';
import { MENU_COLUMNS, type MenuColumn, type RowError } from './menu_file_schemas.ts';

const MAX_ROW_COUNT = 10_000;
const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS: MenuColumn[] = ['category', 'name', 'price'];
/** How many rows may stand above the header, such as a title. */
const HEADER_SEARCH_ROW_COUNT = 50;

export interface TableRow {
  rowNumber: number;
  /** Has a key for each column that the file has. */
  cells: Partial<Record<MenuColumn, string>>;
  structureProblem?: RowError['code'];
}

interface MenuTable {
  rows: TableRow[];
  ignoredColumns: string[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  titles: string[];
  columns: (MenuColumn | undefined)[];
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFieldError('menu_file_not_utf8', 'file', 'Expected CSV text in UTF-8; save the file as "CSV UTF-8"');
  }
}

/** Reads `Price (USD)` and ` PRICE* ` as `price`. */
function toColumn(title: string): MenuColumn | undefined {
  const letters = title
    .split('(')[0]
    ?.replaceAll(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
  return MENU_COLUMNS.find((column) => column === letters);
}

function listMissingColumns(columns: Header['columns']): MenuColumn[] {
  return REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
}

/** The header is the row, under any delimiter, that names the most required columns. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data: rows } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return rows.map((titles, rowIndex) => ({ delimiter, rowIndex, titles, columns: titles.map(toColumn) }));
  });
  const [header] = candidates.sort(
    (first, second) => listMissingColumns(first.columns).length - listMissingColumns(second.columns).length,
  );

  const missingColumns = listMissingColumns(header?.columns ?? []).join(', ');
  if (!header || missingColumns) {
    throw createFieldError('menu_file_missing_columns', 'file', `The header row lacks the columns: ${missingColumns}`, {
      columns: missingColumns,
    });
  }
  const repeatedColumn = MENU_COLUMNS.find(
    (column) => header.columns.indexOf(column) !== header.columns.lastIndexOf(column),
  );
  if (repeatedColumn) {
    throw createFieldError(
      'menu_file_repeated_column',
      'file',
      `The header row has more than one ${repeatedColumn} column`,
      { column: repeatedColumn },
    );
  }
  return header;
}

/** An unquoted delimiter pushes cells to the right. In `16,99` it would otherwise cut the price silently. */
function isMisaligned(values: string[], { columns, titles, delimiter }: Header): boolean {
  const priceIndex = columns.indexOf('price');
  const mayHoldCents = columns[priceIndex + 1] !== undefined || values.length > titles.length;
  const isSplitPrice =
    delimiter === ',' &&
    mayHoldCents &&
    /^\D{0,4}\d+,\d{1,3}(\.\d+)? ?\p{Sc}?$/u.test(`${values[priceIndex]},${values[priceIndex + 1]}`);
  return isSplitPrice || values.slice(titles.findLastIndex(Boolean) + 1).some(Boolean);
}

function toCells(values: string[], { columns }: Header): TableRow['cells'] {
  const cells: TableRow['cells'] = {};
  for (const [index, column] of columns.entries()) {
    if (column) cells[column] = unescapeFormula(values[index] ?? '');
  }
  return cells;
}

/** Reads the rows below the header of a CSV file, without the empty ones. */
export function readMenuTable(bytes: Uint8Array): MenuTable {
  const text = decodeUtf8(bytes).replaceAll(/\r\n?/g, '\n');
  const header = findHeader(text);
  const parsed = Papa.parse<string[]>(text, { delimiter: header.delimiter, transform: (value) => value.trim() });
  const brokenRowIndexes = new Set(parsed.errors.map(({ row }) => row));

  const rows = parsed.data.flatMap((values, rowIndex): TableRow[] => {
    if (rowIndex <= header.rowIndex || !values.some(Boolean)) return [];
    const row = { rowNumber: rowIndex + 1, cells: toCells(values, header) };
    if (brokenRowIndexes.has(rowIndex)) return [{ ...row, structureProblem: 'unclosed_quote' }];
    return [isMisaligned(values, header) ? { ...row, structureProblem: 'misaligned_row' } : row];
  });
  if (rows.length > MAX_ROW_COUNT) {
    throw createFieldError('menu_file_too_large', 'file', `${rows.length} rows exceed the limit of ${MAX_ROW_COUNT}`);
  }
  return { rows, ignoredColumns: header.titles.filter((title) => title.trim() && !toColumn(title)) };
}
