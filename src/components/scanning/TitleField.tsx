import type { ReactElement } from 'react';

import { MAX_TITLE_LENGTH } from '../../core/entities/Document';
import { useDocumentMessages } from '../documents/useDocumentMessages';
import { TextField } from '../form/TextField';

interface TitleFieldProps {
  value: string;
  /** The title that the new document gets if `value` is empty. */
  defaultTitle: string;
  onChange: (title: string) => void;
}

export function TitleField({ value, defaultTitle, onChange }: TitleFieldProps): ReactElement {
  const t = useDocumentMessages();
  return (
    <TextField
      label={t('title')}
      value={value}
      placeholder={defaultTitle}
      maxLength={MAX_TITLE_LENGTH}
      selectTextOnFocus
      returnKeyType="done"
      onChangeText={onChange}
    />
  );
}
