import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useConfirmDiscard } from '../../components/editor/useConfirmDiscard';
import { useEditorMessages } from '../../components/editor/useEditorMessages';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import { Card, Section } from '../../components/GroupedCard';
import { navigateBack } from '../../components/navigation';
import { ScrollScreen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { splitFullName } from '../../core/autofill/splitFullName';
import {
  MAX_PROFILE_VALUE_LENGTH,
  type Profile,
  type StandardProfileKey,
} from '../../core/entities/Profile';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useProfileKeyLabel } from '../../i18n/useProfileKeyLabel';
import { CustomEntries } from './components/CustomEntries';
import { DateOfBirthField } from './components/DateOfBirthField';
import { useProfileForm } from './data/useProfileForm';
import { useProfileMessages } from './useProfileMessages';

export function ProfileScreen(): ReactElement {
  const t = useProfileMessages();
  const common = useCommonMessages();
  const editorMessages = useEditorMessages();
  const getKeyLabel = useProfileKeyLabel();
  const confirmDiscard = useConfirmDiscard();
  const form = useProfileForm(useObservable(useRuntime().storage.profile.value));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isSavedRef = useRef(false);

  const save = useAction(async ({ storage }, profile: Profile) => {
    await storage.profile.updateValue(() => profile);
    isSavedRef.current = true;
    showToast(editorMessages('saved'));
    navigateBack();
  });
  useLeaveGuard(form.hasChanges, async () => isSavedRef.current || confirmDiscard());

  function submitForm(): void {
    setWasSubmitted(true);
    if (form.profile) {
      save.mutate(form.profile);
    } else {
      showToast(t('invalidDate'), 'error');
    }
  }

  function getFieldProps(key: StandardProfileKey): TextFieldProps {
    return {
      label: getKeyLabel(key),
      value: form.fields[key] ?? '',
      maxLength: MAX_PROFILE_VALUE_LENGTH,
      autoCapitalize: key === 'email' ? 'none' : 'words',
      autoCorrect: false,
      onChangeText: (text) => form.setField(key, text),
    };
  }

  const { givenNames, lastName } = splitFullName(form.fields.fullName ?? '');
  const saveButton = (
    <Button
      label={common('save')}
      isDisabled={!form.hasChanges}
      isBusy={save.isPending}
      onPress={submitForm}
    />
  );
  return (
    <ScrollScreen title={t('title')} footer={saveButton}>
      <AppText color="textSecondary">{t('introduction')}</AppText>
      <Section caption={t('personal')}>
        <Card>
          <TextField {...getFieldProps('fullName')} autoComplete="name" />
          <TextField {...getFieldProps('firstName')} placeholder={givenNames.at(0)} />
          <TextField {...getFieldProps('lastName')} placeholder={lastName} hint={t('nameHint')} />
          <DateOfBirthField
            value={form.dateParts}
            isInvalid={wasSubmitted && !form.profile}
            onChange={form.setDateParts}
          />
        </Card>
      </Section>
      <Section caption={t('contact')}>
        <Card>
          <TextField {...getFieldProps('email')} autoComplete="email" inputMode="email" />
          <TextField {...getFieldProps('phone')} autoComplete="tel" inputMode="tel" />
          <TextField
            {...getFieldProps('address')}
            multiline
            hint={t('addressHint')}
            style={styles.address}
          />
          <TextField {...getFieldProps('company')} />
        </Card>
      </Section>
      <CustomEntries form={form} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ address: { minHeight: 76, textAlignVertical: 'top' } });
