import { compact } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';

import { TextField } from '../../../components/form/TextField';
import { findFieldKey } from '../../../core/autofill/fieldMeaning';
import type { FormField } from '../../../core/entities/FormField';
import { useFillMessages } from '../useFillMessages';
import type { FieldControlProps } from './FieldControlProps';

export function TextControl({
  field,
  value,
  inputRef,
  onActivate,
  onChange,
  onSubmit,
}: FieldControlProps): ReactElement {
  const t = useFillMessages();
  const keyboardProps = useMemo(() => getKeyboardProps(field), [field]);
  const { dateFormat, maxLength, isMultiline } = field;
  const text = String(value);
  const hints = compact([
    dateFormat && t('dateFormat', { format: dateFormat.toUpperCase() }),
    maxLength && t('characterCount', { length: text.length, maxLength }),
  ]);
  return (
    <TextField
      {...keyboardProps}
      ref={inputRef}
      label={field.label}
      hint={hints.length > 0 ? hints.join(' · ') : undefined}
      value={text}
      maxLength={maxLength ?? undefined}
      multiline={isMultiline}
      secureTextEntry={field.isPassword}
      autoCorrect={isMultiline}
      enterKeyHint={isMultiline ? 'enter' : 'next'}
      submitBehavior={isMultiline ? 'newline' : 'submit'}
      onFocus={onActivate}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      style={isMultiline && styles.multiline}
    />
  );
}

function getKeyboardProps(field: FormField): TextInputProps {
  if (field.isNumeric) {
    // The number pads of iOS have no minus sign and no Next key.
    return { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' };
  }
  if (field.dateFormat !== null) {
    return { keyboardType: 'numbers-and-punctuation' };
  }
  const key = findFieldKey(field);
  if (key === 'email') {
    return { inputMode: 'email', autoCapitalize: 'none' };
  }
  if (key === 'phone') {
    return { inputMode: 'tel' };
  }
  return { autoCapitalize: key ? 'words' : 'sentences' };
}

const styles = StyleSheet.create({ multiline: { minHeight: 88, textAlignVertical: 'top' } });
