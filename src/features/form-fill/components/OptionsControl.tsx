import { xor } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { isSingleCheckbox, toSelection } from '../../../core/forms/fieldValues';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import type { FieldControlProps } from './FieldControlProps';
import { FieldLabel } from './FieldLabel';

const ICONS_BY_ROLE = {
  checkbox: { on: SquareCheckBig, off: Square },
  radio: { on: CircleCheckBig, off: Circle },
};

/** A checkbox, a radio group or a list. Tapping a selected option clears it. */
export function OptionsControl({ field, value, onChange }: FieldControlProps): ReactElement {
  const isSingle = isSingleCheckbox(field);
  const role = field.type === 'checkbox' || Array.isArray(value) ? 'checkbox' : 'radio';
  const options = field.options.filter((option) => option.value !== '');
  const selection = toSelection(value).filter((item) =>
    options.some((option) => option.value === item),
  );

  function toggleOption(optionValue: string): void {
    Keyboard.dismiss();
    if (Array.isArray(value)) {
      onChange(xor(selection, [optionValue]));
    } else {
      onChange(value === optionValue ? '' : optionValue);
    }
  }

  return (
    <View>
      {!isSingle && <FieldLabel field={field} />}
      {options.map((option) => {
        const isSelected = selection.includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-checked={isSelected}
            onPress={() => toggleOption(option.value)}
            style={styles.option}
          >
            <Icon
              icon={ICONS_BY_ROLE[role][isSelected ? 'on' : 'off']}
              color={isSelected ? 'accent' : 'textSecondary'}
              size={24}
            />
            <AppText style={styles.label}>{isSingle ? field.label : option.label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
