import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Card, Section } from '../../../components/GroupedCard';
import { IconButton } from '../../../components/IconButton';
import { useDialogs } from '../../../components/sheets/useDialogs';
import {
  isStandardProfileKey,
  MAX_PROFILE_KEY_LENGTH,
  MAX_PROFILE_VALUE_LENGTH,
  STANDARD_PROFILE_KEYS,
} from '../../../core/entities/Profile';
import { foldCharacters } from '../../../core/search/normalizeText';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useProfileKeyLabel } from '../../../i18n/useProfileKeyLabel';
import type { ProfileForm } from '../data/useProfileForm';
import { useProfileMessages } from '../useProfileMessages';

export function CustomEntries({ form }: { form: ProfileForm }): ReactElement {
  const t = useProfileMessages();
  const common = useCommonMessages();
  const getKeyLabel = useProfileKeyLabel();
  const dialogs = useDialogs();
  const customKeys = Object.keys(form.fields).filter((key) => !isStandardProfileKey(key));

  async function addEntry(): Promise<void> {
    const usedNames = [
      ...STANDARD_PROFILE_KEYS,
      ...STANDARD_PROFILE_KEYS.map(getKeyLabel),
      ...customKeys,
    ];
    const key = await dialogs.promptText({
      title: t('addEntry'),
      description: t('customFootnote'),
      label: t('entryName'),
      submitLabel: common('add'),
      maxLength: MAX_PROFILE_KEY_LENGTH,
      findError: (text) =>
        usedNames.map(foldCharacters).includes(foldCharacters(text))
          ? t('duplicateKey')
          : undefined,
    });
    if (key !== undefined) {
      form.setField(key, '');
    }
  }

  return (
    <Section caption={t('custom')} footnote={t('customFootnote')}>
      {customKeys.length > 0 && (
        <Card>
          {customKeys.map((key) => (
            <TextField
              key={key}
              label={key}
              value={form.fields[key]}
              maxLength={MAX_PROFILE_VALUE_LENGTH}
              autoCorrect={false}
              onChangeText={(text) => form.setField(key, text)}
              trailing={
                <IconButton
                  variant="plain"
                  icon={Trash}
                  label={t('removeEntry', { name: key })}
                  onPress={() => form.removeField(key)}
                />
              }
            />
          ))}
        </Card>
      )}
      <Button
        variant="outlined"
        icon={Plus}
        label={t('addEntry')}
        onPress={() => void addEntry()}
      />
    </Section>
  );
}
