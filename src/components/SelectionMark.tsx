import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/tokens';
import { Icon } from './Icon';

/** The round check mark of a selectable item. The item itself carries the accessible state. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon icon={Check} color="onButton" size={16} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
}));
