import { saveCsvFile } from '@/lib/device/csv_file';
import type { AppThunk } from '@/store/app_store';

/** Decoding the response drops this mark, and Excel needs it to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export function downloadCsv(url: string, fileName: string): AppThunk {
  return async (_dispatch, _getState, { httpClient }) => {
    const result = await httpClient.sendRequest({ url });
    if ('error' in result) throw result.error;
    await saveCsvFile(fileName, BYTE_ORDER_MARK + String(result.data).trimStart());
  };
}
