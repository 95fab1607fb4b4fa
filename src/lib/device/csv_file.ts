import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the file in the share sheet, from which it can be saved or sent. */
export async function saveCsvFile(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
