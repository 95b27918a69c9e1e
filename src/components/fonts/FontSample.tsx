import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { FontChoice } from './useFontChoices';
import { useFontMessages } from './useFontMessages';
import { useFontStyle } from './useFontStyle';

const MAX_SAMPLE_FONT_SCALE = 1.4;

interface FontSampleProps {
  font: FontChoice;
  trailing?: ReactNode;
}

/** A row of a `GroupedCard` with a font's name and a sentence set in it. */
export function FontSample({ font, trailing }: FontSampleProps): ReactElement {
  const t = useFontMessages();
  const fontStyle = useFontStyle(font.id);
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="captionStrong" color="textSecondary">
          {font.family}
        </AppText>
        <AppText
          aria-hidden
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_SAMPLE_FONT_SCALE}
          style={[styles.sample, fontStyle ?? styles.pending]}
        >
          {t('sample')}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  sample: { fontSize: 20, lineHeight: 32 },
  pending: { opacity: 0 },
});
