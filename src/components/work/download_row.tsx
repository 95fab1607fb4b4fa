import { useState, type ReactElement } from 'react';
import { SettingsRow } from '@/components/rows/settings_row';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { downloadCsv } from '@/services/download_service';

interface DownloadRowProps {
  title: string;
  description: string;
  url: string;
  fileName: string;
}

export function DownloadRow({ title, description, url, fileName }: DownloadRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadFile(): Promise<void> {
    if (isDownloading) return;
    setIsDownloading(true);
    await dispatch(downloadCsv(url, fileName)).catch(showError);
    setIsDownloading(false);
  }

  return (
    <SettingsRow
      icon="download-outline"
      title={title}
      description={isDownloading ? 'Preparing the file…' : description}
      onPress={downloadFile}
    />
  );
}
