import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import type { Choice } from '@/components/controls/choice';
import { RoundButton } from '@/components/controls/round_button';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { TextField } from '@/components/forms/text_field';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { UploadProgress } from '@/components/media/upload_progress';
import { Notice } from '@/components/states/notice';
import { AppText } from '@/components/visuals/app_text';
import type { PostKind } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useFeedback } from '@/hooks/use_feedback';
import { publishDraft } from '@/services/post_service';
import { postDraftChanged, postDraftCleared } from '@/store/post_draft_slice';
import { DraftPreview } from './draft_preview';
import { MediaSourceButtons } from './media_source_buttons';
import { OrderTagField } from './order_tag_field';

const KIND_CHOICES: Choice<PostKind>[] = [
  { value: 'story', label: 'Story', icon: 'time' },
  { value: 'gallery', label: 'Gallery', icon: 'grid' },
];

const TEXTS_BY_KIND: Record<PostKind, { audience: string; action: string; result: string }> = {
  story: {
    audience: 'Only your friends see it, for 24 hours.',
    action: 'Share to story',
    result: 'Shared to your story',
  },
  gallery: {
    audience: 'It stays on your profile, for anyone on Tuckin to see.',
    action: 'Add to gallery',
    result: 'Added to your gallery',
  },
};

export function NewPostScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formatError = useErrorFormatter();
  const { requestConfirmation, showMessage } = useFeedback();
  const { kind, caption, file, orderTag } = useAppSelector((state) => state.postDraft);
  const upload = useAppSelector((state) => state.postUpload);
  const isUploading = upload.status === 'uploading';
  const texts = TEXTS_BY_KIND[kind];

  async function sharePost(): Promise<void> {
    if (!(await dispatch(publishDraft()))) return;
    showMessage(texts.result);
    if (!navigation.isFocused()) return;
    router.dismissTo(kind === 'story' ? '/social' : '/profile');
  }

  async function discardWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: "It hasn't been shared.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep draft',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(postDraftCleared());
  }

  const footer = (
    <>
      {upload.status === 'failed' && <Notice tone="error" message={formatError(upload.error)} />}
      {isUploading && <UploadProgress progress={upload.progress} />}
      <Button
        label={upload.status === 'failed' ? 'Try again' : texts.action}
        isDisabled={!file}
        isBusy={isUploading}
        onPress={sharePost}
      />
    </>
  );
  const discardButton = (
    <RoundButton icon="trash-outline" label="Discard draft" isDisabled={isUploading} onPress={discardWithConsent} />
  );

  return (
    <Screen title="New post" actions={file || caption || orderTag ? discardButton : undefined}>
      <ScrollContent footer={footer}>
        <Column gap="md">
          <SegmentedPill
            label="Where to share"
            choices={KIND_CHOICES}
            value={kind}
            onChange={(newKind) => !isUploading && dispatch(postDraftChanged({ kind: newKind }))}
          />
          <AppText variant="secondary" align="center">
            {texts.audience}
          </AppText>
          <DraftPreview file={file} />
          {!isUploading && <MediaSourceButtons />}
          <TextField
            label="Caption (optional)"
            placeholder="How was it?"
            multiline
            maxLength={300}
            readOnly={isUploading}
            value={caption}
            onChangeText={(newCaption) => dispatch(postDraftChanged({ caption: newCaption }))}
          />
          {!isUploading && <OrderTagField orderTag={orderTag} />}
        </Column>
      </ScrollContent>
    </Screen>
  );
}
