import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from '../Button';
import { TextField } from '../form/TextField';

export interface TextPromptOptions extends Pick<
  TextInputProps,
  'inputMode' | 'maxLength' | 'placeholder'
> {
  label: string;
  submitLabel: string;
  initialValue?: string;
  /** Returns the message for text that cannot be accepted. */
  findError?: (text: string) => string | undefined;
}

export function TextPrompt({
  submitLabel,
  initialValue = '',
  findError,
  onSubmit,
  ...fieldProps
}: TextPromptOptions & { onSubmit: (text: string) => void }): ReactElement {
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();
  const error = trimmedText === '' ? undefined : findError?.(trimmedText);
  const isValid = trimmedText !== '' && error === undefined;

  function submitText(): void {
    if (isValid) {
      onSubmit(trimmedText);
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label={submitLabel} isDisabled={!isValid} onPress={submitText} />
    </>
  );
}
