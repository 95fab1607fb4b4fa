import type { ReactElement } from 'react';
import { ReasonSheet } from '@/components/overlays/reason_sheet';
import { useCreateReportMutation, type ReportTargetType } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';

const SUGGESTED_REASONS = ['Spam or scam', 'Harassment', 'Hate or violence', 'Nudity', 'Child safety', 'Impersonation'];

interface ReportSheetProps {
  targetType: ReportTargetType;
  targetId: string;
  onClose: () => void;
}

export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { showMessage, showError } = useFeedback();
  const [createReport, { isLoading }] = useCreateReportMutation();

  async function sendReport(reason: string): Promise<void> {
    await createReport({ body: { targetType, targetId, reason } }).unwrap();
    showMessage('Thanks. Our team will take a look.');
    onClose();
  }

  return (
    <ReasonSheet
      title={`Report this ${targetType === 'user' ? 'person' : targetType}`}
      explanation="Only our support team sees your report. They won't say who sent it."
      suggestedReasons={SUGGESTED_REASONS}
      confirmLabel="Send report"
      isBusy={isLoading}
      onConfirm={(reason) => sendReport(reason).catch(showError)}
      onClose={onClose}
    />
  );
}
