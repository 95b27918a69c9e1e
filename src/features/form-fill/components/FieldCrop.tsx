import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FormField } from '../../../core/entities/FormField';
import { getFieldCrop } from '../../../core/forms/getFieldCrop';
import { createStyles } from '../../../theme/createStyles';
import { CENTERED_COLUMN, PAPER_COLOR, RADIUS, SPACING } from '../../../theme/tokens';
import type { OpenForm } from '../OpenForm';
import { useFillMessages } from '../useFillMessages';
import { CroppedPage } from './CroppedPage';

const WINDOW_HEIGHT_SHARE = 0.19;
const COMPACT_WINDOW_HEIGHT_SHARE = 0.13;

interface FieldCropProps {
  form: OpenForm;
  field: FormField;
  /** Leaves more room to the list, for when the keyboard is open. */
  isCompact?: boolean;
}

/** The page around a field. A tap switches between this and the page's whole width. */
export function FieldCrop({ form, field, isCompact }: FieldCropProps): ReactElement {
  const t = useFillMessages();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [showsPageWidth, setShowsPageWidth] = useState(false);
  const heightShare = isCompact ? COMPACT_WINDOW_HEIGHT_SHARE : WINDOW_HEIGHT_SHARE;
  const height = Math.round(useWindowDimensions().height * heightShare);
  const { location } = field;
  return (
    <View style={styles.column}>
      <Pressable
        role="button"
        aria-label={t('pageCrop')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onPress={() => setShowsPageWidth(!showsPageWidth)}
        style={[styles.viewport, { height }]}
      >
        {location && width > 0 && (
          <CroppedPage
            key={location.pageIndex}
            form={form}
            location={location}
            crop={getFieldCrop(location, { width, height }, showsPageWidth)}
          />
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  viewport: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: PAPER_COLOR,
  },
}));
