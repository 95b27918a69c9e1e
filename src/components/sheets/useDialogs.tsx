import { useMemo } from 'react';
import { View } from 'react-native';

import type { Translate } from '../../i18n/defineMessages';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { OptionList, type Option } from '../form/OptionList';
import { GroupedCard } from '../GroupedCard';
import { Row, type RowProps } from '../Row';
import { useOpenSheet, type OpenSheet } from './SheetProvider';
import { TextPrompt, type TextPromptOptions } from './TextPrompt';

export interface MenuItem extends RowProps {
  onPress: () => void;
  isHidden?: boolean;
}

interface Heading {
  title: string;
  description?: string;
}

interface Confirmation extends Heading {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** A dismissed dialog resolves with undefined, and a dismissed confirmation with false. */
interface Dialogs {
  openSheet: OpenSheet;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  confirmDeletion: (heading: Heading) => Promise<boolean>;
  /** Resolves with trimmed text that is not empty. */
  promptText: (prompt: Heading & TextPromptOptions) => Promise<string | undefined>;
  selectOption: <const Value>(
    selection: Heading & { options: Option<Value>[]; value?: Value },
  ) => Promise<Value | undefined>;
  /** Each group is one card. */
  showMenu: (menu: Heading & { groups: MenuItem[][] }) => void;
}

export function useDialogs(): Dialogs {
  const openSheet = useOpenSheet();
  const t = useCommonMessages();
  return useMemo(() => createDialogs(openSheet, t), [openSheet, t]);
}

function createDialogs(openSheet: OpenSheet, t: Translate<'cancel' | 'delete'>): Dialogs {
  const dialogs: Dialogs = {
    openSheet,

    async confirm({ confirmLabel, cancelLabel = t('cancel'), isDestructive, ...heading }) {
      const variant = isDestructive ? 'destructive' : 'filled';
      const isConfirmed = await openSheet<boolean>({
        ...heading,
        render: (close) => (
          <View style={{ gap: SPACING.sm }}>
            <Button variant={variant} label={confirmLabel} onPress={() => close(true)} />
            <Button variant="outlined" label={cancelLabel} onPress={() => close(false)} />
          </View>
        ),
      });
      return isConfirmed ?? false;
    },

    confirmDeletion: (heading) =>
      dialogs.confirm({ ...heading, confirmLabel: t('delete'), isDestructive: true }),

    promptText: ({ title, description, ...prompt }) =>
      openSheet({
        title,
        description,
        render: (close) => <TextPrompt {...prompt} onSubmit={close} />,
      }),

    selectOption: ({ options, value, ...heading }) =>
      openSheet({
        ...heading,
        render: (close) => <OptionList options={options} value={value} onChange={close} />,
      }),

    showMenu({ groups, ...heading }) {
      const visibleGroups = groups
        .map((items) => items.filter((item) => !item.isHidden))
        .filter((items) => items.length > 0);
      const selection = openSheet<MenuItem>({
        ...heading,
        render: (close) =>
          visibleGroups.map((items) => (
            <GroupedCard key={items[0].label}>
              {items.map(({ isHidden: _isHidden, ...item }) => (
                <Row key={item.label} trailing={null} {...item} onPress={() => close(item)} />
              ))}
            </GroupedCard>
          )),
      });
      void selection.then((item) => item?.onPress());
    },
  };
  return dialogs;
}
