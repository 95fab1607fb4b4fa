import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { BaseInput } from '@/components/forms/base_input';
import type { MessageInputProps } from './message_input';

/** Grows with its text, which a `<textarea>` does not do by itself. Enter sends, and Shift+Enter starts a new line. */
export function MessageInput({ onSend, ...inputProps }: MessageInputProps): ReactElement {
  const inputRef = useRef<TextInput & HTMLTextAreaElement>(null);
  useLayoutEffect(() => {
    const textArea = inputRef.current;
    if (!textArea) return;
    textArea.style.height = 'auto';
    textArea.style.height = `${textArea.scrollHeight}px`;
  }, [inputProps.value]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return <BaseInput {...inputProps} ref={inputRef} multiline numberOfLines={1} onKeyPress={handleKeyPress} />;
}
