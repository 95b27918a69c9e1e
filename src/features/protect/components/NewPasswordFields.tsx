import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { PasswordField } from '../../../components/form/PasswordField';
import {
  findAmbiguousCharacter,
  findPasswordProblem,
  MIN_PASSWORD_LENGTH,
} from '../../../core/protection/protection';
import { SPACING } from '../../../theme/tokens';
import type { PasswordEntry } from '../protectionForm';
import { useProtectMessages } from '../useProtectMessages';

interface NewPasswordFieldsProps {
  label: string;
  repetitionLabel: string;
  hint: string;
  /** The second field then appears only once something is typed. */
  isOptional?: boolean;
  value: PasswordEntry;
  onChange: (value: PasswordEntry) => void;
}

export function NewPasswordFields({
  label,
  repetitionLabel,
  hint,
  isOptional,
  value,
  onChange,
}: NewPasswordFieldsProps): ReactElement {
  const t = useProtectMessages();
  const repetitionRef = useRef<TextInput>(null);
  const [focusedField, setFocusedField] = useState<keyof PasswordEntry>();
  const { password, repetition } = value;
  const showsRepetition = !isOptional || password !== '' || repetition !== '';
  const problem = password === '' ? undefined : findPasswordProblem(password);
  // Text that further typing can still make right is no error yet.
  const showsProblem = problem && !(problem === 'tooShort' && focusedField === 'password');
  const isRepetitionUnfinished =
    repetition === '' || (focusedField === 'repetition' && password.startsWith(repetition));
  const problemValues = {
    minLength: MIN_PASSWORD_LENGTH,
    character: findAmbiguousCharacter(password) ?? '',
  };

  return (
    <View style={styles.fields}>
      <PasswordField
        label={label}
        hint={hint}
        error={showsProblem ? t(problem, problemValues) : undefined}
        enterKeyHint={showsRepetition ? 'next' : 'done'}
        submitBehavior={showsRepetition ? 'submit' : 'blurAndSubmit'}
        value={password}
        onChangeText={(text) => onChange({ password: text, repetition })}
        onFocus={() => setFocusedField('password')}
        onBlur={() => setFocusedField(undefined)}
        onSubmitEditing={() => repetitionRef.current?.focus()}
      />
      {showsRepetition && (
        <PasswordField
          ref={repetitionRef}
          label={repetitionLabel}
          error={repetition === password || isRepetitionUnfinished ? undefined : t('mismatch')}
          enterKeyHint="done"
          value={repetition}
          onChangeText={(text) => onChange({ password, repetition: text })}
          onFocus={() => setFocusedField('repetition')}
          onBlur={() => setFocusedField(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
