import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { useExtractMessages } from '../useExtractMessages';

export interface SelectionProps {
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectionCheckbox({
  name,
  isSelected,
  onToggle,
}: SelectionProps & { name: string }): ReactElement {
  const t = useExtractMessages();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('select', { name })}
      aria-checked={isSelected}
      onPress={() => onToggle()}
      style={styles.target}
    >
      <SelectionMark isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
