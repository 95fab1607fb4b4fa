import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Column } from '@/components/layout/stacks';
import { PhotoSourceSheet } from '@/components/media/photo_source_sheet';
import { Avatar } from '@/components/visuals/avatar';
import { useUpdateAccountMutation } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { usePhotoUpload } from '@/hooks/use_photo_upload';
import type { LocalMedia } from '@/lib/media/media_picker';

/** Changes the account's photo at once, independently of the form around it. */
export function AvatarEditor(): ReactElement {
  const account = useAccount();
  const { showError } = useFeedback();
  const { uploadPhoto, progress } = usePhotoUpload('avatar');
  const [updateAccount, { isLoading: isSaving }] = useUpdateAccountMutation();
  const [isChoosing, setIsChoosing] = useState(false);

  async function saveAvatar(avatarMediaId: string | null): Promise<void> {
    await updateAccount({ body: { avatarMediaId } }).unwrap().catch(showError);
  }

  async function replaceAvatar({ uri }: LocalMedia): Promise<void> {
    const photo = await uploadPhoto(uri);
    if (photo) await saveAvatar(photo.id);
  }

  return (
    <Column gap="sm" align="center">
      <Avatar person={account} size={104} />
      <Button
        label={account.avatarUrl ? 'Change photo' : 'Add a photo'}
        icon="camera-outline"
        variant="tonal"
        isCompact
        isBusy={progress !== null || isSaving}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PhotoSourceSheet
          title="Profile photo"
          onPick={replaceAvatar}
          onRemove={account.avatarUrl ? () => saveAvatar(null) : undefined}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Column>
  );
}
