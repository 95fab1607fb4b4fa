import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { ReportSheet } from '@/components/reports/report_sheet';
import type { Post } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useDeletePostMutation } from '@/repositories/post_repository';

interface PostActionButtonProps {
  post: Post;
  /** Called when a dialog or sheet opens over the post, and when it closes. */
  onCoveredChange?: (isCovered: boolean) => void;
  onDeleted?: () => void;
}

/** Deletes one's own post, or reports another user's. */
export function PostActionButton({ post, onCoveredChange, onDeleted }: PostActionButtonProps): ReactElement {
  const account = useAccount();
  const { requestConfirmation, showError } = useFeedback();
  const [deletePost, { isLoading: isDeleting }] = useDeletePostMutation();
  const [isReporting, setIsReporting] = useState(false);
  const noun = post.kind === 'story' ? 'story' : 'post';

  async function deleteWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: "It will be gone for everyone, and can't be brought back.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePost({ id: post.id }).unwrap();
    onDeleted?.();
  }

  async function startDeletion(): Promise<void> {
    onCoveredChange?.(true);
    await deleteWithConsent().catch(showError);
    onCoveredChange?.(false);
  }

  function setReportOpen(isOpen: boolean): void {
    setIsReporting(isOpen);
    onCoveredChange?.(isOpen);
  }

  if (post.userId === account.id) {
    return (
      <RoundButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        variant="overlay"
        isDisabled={isDeleting}
        onPress={startDeletion}
      />
    );
  }
  return (
    <>
      <RoundButton icon="flag-outline" label={`Report ${noun}`} variant="overlay" onPress={() => setReportOpen(true)} />
      {isReporting && <ReportSheet targetType="post" targetId={post.id} onClose={() => setReportOpen(false)} />}
    </>
  );
}
