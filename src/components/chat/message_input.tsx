import type { ReactElement } from 'react';
import { BaseInput, type BaseInputProps } from '@/components/forms/base_input';

export interface MessageInputProps extends Omit<BaseInputProps, 'ref'> {
  onSend: () => void;
}

/** Grows with its text. A phone's return key starts a new line. */
export function MessageInput({ onSend, ...inputProps }: MessageInputProps): ReactElement {
  return <BaseInput {...inputProps} multiline submitBehavior="newline" />;
}
