import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { ChipGroup } from '@/components/controls/chip_group';
import { TextField } from '@/components/forms/text_field';
import { AppText } from '@/components/visuals/app_text';
import { Sheet } from './sheet';

interface ReasonSheetProps {
  title: string;
  /** What will happen, and who sees the reason. */
  explanation: string;
  suggestedReasons: string[];
  confirmLabel: string;
  isBusy: boolean;
  onConfirm: (reason: string) => void;
  onClose: () => void;
}

/** Asks why something is being refused or undone. */
export function ReasonSheet({
  title,
  explanation,
  suggestedReasons,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactElement {
  const [reason, setReason] = useState('');
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={reason !== '' && !suggestedReasons.includes(reason)}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          variant="danger"
          isDisabled={!reason.trim()}
          isBusy={isBusy}
          onPress={() => onConfirm(reason)}
        />
      }
    >
      <AppText color="secondaryText">{explanation}</AppText>
      <ChipGroup
        label="Common reasons"
        choices={suggestedReasons.map((value) => ({ value, label: value }))}
        value={reason}
        onChange={setReason}
      />
      <TextField label="Reason" maxLength={300} value={reason} onChangeText={setReason} />
    </Sheet>
  );
}
