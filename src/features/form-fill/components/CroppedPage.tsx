import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { FieldLocation, FieldValue, FormField } from '../../../core/entities/FormField';
import { formatFieldValue, isSingleCheckbox } from '../../../core/forms/fieldValues';
import type { FieldCrop } from '../../../core/forms/getFieldCrop';
import type { Rect } from '../../../core/geometry/shapes';
import { usePageImage } from '../../../hooks/usePageImage';
import { LIGHT_COLORS, TYPOGRAPHY } from '../../../theme/tokens';
import type { OpenForm } from '../OpenForm';

const PAGE_WIDTH_PX = 1800;
/** The page is laid out at this many points per page point and only ever scaled down. */
const LAYOUT_SCALE = 2;
const MAX_FONT_SIZE_PT = 9;
const SLIDE_ANIMATION = { duration: 220 };

interface CroppedPageProps {
  form: OpenForm;
  location: FieldLocation;
  crop: FieldCrop;
}

/** One image of the whole page, so that moving between its fields renders nothing. */
export function CroppedPage({ form, location, crop }: CroppedPageProps): ReactElement {
  const { pageIndex, pageSize, rect } = location;
  const image = usePageImage(form.document, { pageIndex, widthPx: PAGE_WIDTH_PX });
  const { x, y, scale } = crop;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SLIDE_ANIMATION) },
      { translateY: withTiming(y, SLIDE_ANIMATION) },
      { scale: withTiming(scale / LAYOUT_SCALE, SLIDE_ANIMATION) },
    ],
  }));
  if (image.isPending) {
    return (
      <ActivityIndicator aria-hidden color={LIGHT_COLORS.accent} style={StyleSheet.absoluteFill} />
    );
  }
  const changedFields = form.fields.filter(
    (field) => field.location?.pageIndex === pageIndex && Object.hasOwn(form.changes, field.name),
  );
  return (
    <Animated.View
      aria-hidden
      style={[styles.page, toFrame({ x: 0, y: 0, ...pageSize }), slideStyle]}
    >
      {/* The disk cache would keep pages of deleted and protected documents. */}
      <Image source={image.data?.uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      {changedFields.map((field) => (
        <UnsavedValue key={field.name} field={field} value={form.changes[field.name]} />
      ))}
      <View style={[styles.highlight, toFrame(rect)]} />
    </Animated.View>
  );
}

/** Covers the saved value of a field. A group's box includes printed text, so it stays uncovered. */
function UnsavedValue({
  field,
  value,
}: {
  field: FormField;
  value: FieldValue;
}): ReactElement | null {
  const isCheckbox = isSingleCheckbox(field);
  const isGroup = !isCheckbox && (field.type === 'radio' || field.type === 'checkbox');
  if (!field.location || isGroup) {
    return null;
  }
  const { rect } = field.location;
  const fontSize = Math.min(MAX_FONT_SIZE_PT, rect.height * 0.75) * LAYOUT_SCALE;
  return (
    <View style={[styles.value, !field.isMultiline && styles.singleLine, toFrame(rect)]}>
      <Text
        allowFontScaling={false}
        numberOfLines={field.isMultiline ? undefined : 1}
        style={[styles.valueText, isCheckbox ? styles.checkMark : styles.padded, { fontSize }]}
      >
        {isCheckbox && value !== '' ? '✓' : formatFieldValue(field, value)}
      </Text>
    </View>
  );
}

function toFrame({ x, y, width, height }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: x * LAYOUT_SCALE,
    top: y * LAYOUT_SCALE,
    width: width * LAYOUT_SCALE,
    height: height * LAYOUT_SCALE,
  };
}

// The page is white in both themes.
const styles = StyleSheet.create({
  page: { transformOrigin: 'top left', pointerEvents: 'none' },
  highlight: {
    borderRadius: 4,
    outlineWidth: 3,
    outlineStyle: 'solid',
    outlineColor: LIGHT_COLORS.accent,
  },
  value: { overflow: 'hidden', backgroundColor: LIGHT_COLORS.accentTint },
  singleLine: { justifyContent: 'center' },
  valueText: { fontFamily: TYPOGRAPHY.body.fontFamily, color: LIGHT_COLORS.text },
  checkMark: { textAlign: 'center' },
  padded: { paddingHorizontal: 2 * LAYOUT_SCALE },
});
