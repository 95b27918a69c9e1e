import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineMessages } from '../../i18n/defineMessages';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens';
import { Touchable } from '../Touchable';

const useMessages = defineMessages('colorSwatches', {
  en: {
    black: 'Black',
    blue: 'Blue',
    color: 'Colour',
    gray: 'Grey',
    green: 'Green',
    orange: 'Orange',
    pink: 'Pink',
    purple: 'Purple',
    red: 'Red',
    yellow: 'Yellow',
  },
  es: {
    black: 'Negro',
    blue: 'Azul',
    color: 'Color',
    gray: 'Gris',
    green: 'Verde',
    orange: 'Naranja',
    pink: 'Rosa',
    purple: 'Morado',
    red: 'Rojo',
    yellow: 'Amarillo',
  },
});

export interface Swatch {
  name: Parameters<ReturnType<typeof useMessages>>[0];
  color: string;
}

interface ColorSwatchesProps {
  swatches: Swatch[];
  value: string;
  onChange: (color: string) => void;
}

/** A row of colours, of which one is chosen. */
export function ColorSwatches({ swatches, value, onChange }: ColorSwatchesProps): ReactElement {
  const t = useMessages();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('color')} style={styles.row}>
      {swatches.map(({ name, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(name)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.full },
  selectedRing: { borderColor: colors.accent },
  dot: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: 'rgba(156, 163, 175, 0.6)',
  },
}));
