import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonMessages } from '../../i18n/useCommonMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../Header';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ThemedTextInput } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const t = useCommonMessages();
  return (
    <View style={styles.pill}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
