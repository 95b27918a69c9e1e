import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SearchableOptionList } from '../../../components/form/SearchableOptionList';
import { Icon } from '../../../components/Icon';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { Touchable } from '../../../components/Touchable';
import { formatFieldValue } from '../../../core/forms/fieldValues';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useFillMessages } from '../useFillMessages';
import type { FieldControlProps } from './FieldControlProps';
import { FieldLabel } from './FieldLabel';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export function DropdownControl({
  field,
  value,
  onActivate,
  onChange,
}: FieldControlProps): ReactElement {
  const t = useFillMessages();
  const common = useCommonMessages();
  const styles = useStyles();
  const dialogs = useDialogs();
  const valueText = formatFieldValue(field, value).trim();

  function selectOption(): Promise<string | undefined> {
    const answers = field.options.filter(
      (option) => option.value !== '' && option.label.trim() !== '',
    );
    const list = {
      options: [{ value: '', label: t('noAnswer') }, ...answers],
      value: String(value),
    };
    if (answers.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
      return dialogs.selectOption({ title: field.label, ...list });
    }
    return dialogs.openSheet<string>({
      title: field.label,
      isTall: true,
      render: (close) => <SearchableOptionList {...list} onChange={close} />,
    });
  }

  function promptCustomText(): Promise<string | undefined> {
    return dialogs.promptText({
      title: t('customText'),
      label: field.label,
      submitLabel: common('done'),
      initialValue: valueText,
      maxLength: field.maxLength ?? undefined,
    });
  }

  async function askForValue(ask: () => Promise<string | undefined>): Promise<void> {
    onActivate();
    const answer = await ask();
    if (answer !== undefined) {
      onChange(answer);
    }
  }

  return (
    <>
      <View style={styles.label}>
        <FieldLabel field={field} />
      </View>
      <Touchable
        aria-label={`${field.label}: ${valueText || t('choose')}`}
        onPress={() => void askForValue(selectOption)}
        style={styles.frame}
      >
        <AppText color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText || t('choose')}
        </AppText>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
      {field.acceptsCustomText && (
        <Button
          variant="plain"
          label={t('customText')}
          onPress={() => void askForValue(promptCustomText)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 12,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { paddingHorizontal: SPACING.xs },
  value: { flex: 1 },
}));
