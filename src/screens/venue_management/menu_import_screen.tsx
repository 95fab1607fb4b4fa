import { getDocumentAsync } from 'expo-document-picker';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { SettingsGroup } from '@/components/rows/settings_group';
import { EmptyState } from '@/components/states/empty_state';
import { Notice } from '@/components/states/notice';
import { DownloadRow } from '@/components/work/download_row';
import type { MenuImport } from '@/generated/api';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useFeedback } from '@/hooks/use_feedback';
import { goBack } from '@/lib/navigation';
import { importMenuFile, previewMenuFile } from '@/services/menu_import_service';
import { formatCount } from '@/utils/text';
import { ImportPreview } from './import_preview';

interface CheckedFile {
  uri: string;
  name: string;
  preview: MenuImport;
}

export function MenuImportScreen(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const dispatch = useAppDispatch();
  const formatError = useErrorFormatter();
  const { showMessage } = useFeedback();
  const [file, setFile] = useState<CheckedFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const changeCount = file?.preview.errorCount === 0 ? file.preview.createdCount + file.preview.updatedCount : 0;

  async function trackRequest(request: Promise<void>): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    await request.catch((error: unknown) => setErrorMessage(formatError(error)));
    setIsBusy(false);
  }

  async function chooseFile(): Promise<void> {
    // Systems label CSV files with many different types, so every file is offered and the server decides.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return;
    setFile(null);
    await trackRequest(dispatch(previewMenuFile(venueId, asset.uri)).then((preview) => setFile({ ...asset, preview })));
  }

  async function importFile({ uri }: CheckedFile): Promise<void> {
    const { createdCount, updatedCount } = await dispatch(importMenuFile(venueId, uri));
    showMessage(`${formatCount(createdCount, 'item')} added, ${updatedCount} updated.`);
    goBack();
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      {file && changeCount > 0 && (
        <Button
          label={`Import ${formatCount(changeCount, 'item')}`}
          isBusy={isBusy}
          onPress={() => trackRequest(importFile(file))}
        />
      )}
      <Button
        label={file ? 'Choose another file' : 'Choose a CSV file'}
        variant={changeCount > 0 ? 'text' : 'primary'}
        isBusy={isBusy && !file}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen title="Import or export">
      <ScrollContent footer={footer}>
        {file ? (
          <ImportPreview fileName={file.name} preview={file.preview} />
        ) : (
          <EmptyState
            illustration="receipt"
            title="Bring in a spreadsheet"
            hint="It needs the columns category, name and price. You'll see what changes before anything is saved."
          />
        )}
        <SettingsGroup>
          <DownloadRow
            title="Template"
            description="Every column, with two examples"
            url="/menu-template"
            fileName="menu_template.csv"
          />
          <DownloadRow
            title="Current menu"
            description="Edit it and import it again"
            url={`/venues/${venueId}/menu-export`}
            fileName="menu.csv"
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
