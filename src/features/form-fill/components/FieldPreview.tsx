import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { FieldLocation, FormField } from '../../../core/entities/FormField';
import { findFieldAtPoint } from '../../../core/forms/findFieldAtPoint';
import { getFieldCrop } from '../../../core/forms/getFieldCrop';
import type { Point, Size } from '../../../core/geometry/shapes';
import { useWindowClass } from '../../../theme/useWindowClass';
import type { OpenForm } from '../OpenForm';
import { useFillMessages } from '../useFillMessages';
import { CroppedPage } from './CroppedPage';

interface FieldPreviewProps {
  form: OpenForm;
  location: FieldLocation;
  viewport: Size;
  onSelectField: ((field: FormField) => void) | undefined;
}

/** A tap selects a field, or else switches between the field's surroundings and the page's width. */
export function FieldPreview({
  form,
  location,
  viewport,
  onSelectField,
}: FieldPreviewProps): ReactElement {
  const t = useFillMessages();
  const { isTablet } = useWindowClass();
  const [chosenZoom, setZoom] = useState<'field' | 'page'>();
  const zoom = chosenZoom ?? (isTablet ? 'page' : 'field');
  const crop = getFieldCrop(location, viewport, zoom === 'page');
  const toggleZoom = (): void => setZoom(zoom === 'page' ? 'field' : 'page');

  function handleTap({ x, y }: Point): void {
    const pagePoint = { x: (x - crop.x) / crop.scale, y: (y - crop.y) / crop.scale };
    const field = findFieldAtPoint(form.fields, location.pageIndex, pagePoint);
    if (field && onSelectField) {
      onSelectField(field);
    } else {
      toggleZoom();
    }
  }

  return (
    <GestureDetector
      gesture={Gesture.Tap().onStart(({ x, y }) => scheduleOnRN(handleTap, { x, y }))}
    >
      <View
        accessible
        role="button"
        aria-label={t('pageCrop')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleZoom}
        collapsable={false}
        // The click that follows a tap would take the focus from the selected field.
        onTouchEnd={(event) => event.preventDefault()}
        style={StyleSheet.absoluteFill}
      >
        <CroppedPage key={location.pageIndex} form={form} location={location} crop={crop} />
      </View>
    </GestureDetector>
  );
}
