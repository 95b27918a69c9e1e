import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { useFillMessages } from '../useFillMessages';
import { DropdownControl } from './DropdownControl';
import type { FieldControlProps } from './FieldControlProps';
import { OptionsControl } from './OptionsControl';
import { StaticField } from './StaticField';
import { TextControl } from './TextControl';

/** A single-selection list with more options than this opens in a sheet. */
const MAX_INLINE_OPTION_COUNT = 8;

interface FieldRowProps extends FieldControlProps {
  isActive: boolean;
  isAutofilled: boolean;
  startsCard: boolean;
  endsCard: boolean;
}

/** One field in its page's card. A tap beside the control shows the field on the page. */
export function FieldRow({
  isActive,
  isAutofilled,
  startsCard,
  endsCard,
  ...control
}: FieldRowProps): ReactElement {
  const t = useFillMessages();
  const styles = useStyles();
  const { field } = control;
  const notes = compact([isAutofilled && t('autofilled'), field.isRequired && t('required')]);

  function activateRow(): void {
    if (!isActive) {
      Keyboard.dismiss();
      control.onActivate();
    }
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={activateRow}
      style={[styles.row, startsCard && styles.firstRow, endsCard && styles.lastRow]}
    >
      {isActive && <View style={styles.activeMark} />}
      {field.instructions !== '' && (
        <AppText variant="caption" color="textSecondary">
          {field.instructions}
        </AppText>
      )}
      <FieldControl {...control} />
      {notes.length > 0 && (
        <AppText variant="caption" color={isAutofilled ? 'success' : 'textSecondary'}>
          {notes.join(' · ')}
        </AppText>
      )}
    </Pressable>
  );
}

function FieldControl(props: FieldControlProps): ReactElement {
  const { type, isReadOnly, options } = props.field;
  if (isReadOnly || type === 'signature') {
    return <StaticField {...props} />;
  }
  if (type === 'text') {
    return <TextControl {...props} />;
  }
  const isLongList = type === 'list' && options.length > MAX_INLINE_OPTION_COUNT;
  if (type === 'dropdown' || (isLongList && !Array.isArray(props.value))) {
    return <DropdownControl {...props} />;
  }
  return <OptionsControl {...props} />;
}

const useStyles = createStyles((colors) => ({
  row: {
    gap: 6,
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  activeMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
}));
