import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { Card, Section } from '../../../components/GroupedCard';
import { Notice } from '../../../components/Notice';
import { PagePreview } from '../../../components/tools/PagePreview';
import type { Document } from '../../../core/entities/Document';
import { findCropError, getCropBox, toCropArea } from '../../../core/geometry/cropArea';
import type { Rect, Size } from '../../../core/geometry/shapes';
import { layOutImagePage } from '../../../core/scan/pageLayout';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { SPACING } from '../../../theme/tokens';
import type { CropForm } from '../data/useCropForm';
import { useCropMessages } from '../useCropMessages';
import { CropFrame } from './CropFrame';
import { LengthFields } from './LengthFields';

const PAPER_NAMES = ['a4', 'letter', 'legal'] as const;
const UNITS = ['mm', 'in'] as const;

interface CropEditorProps {
  document: Document;
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
  viewSize: Size;
  form: CropForm;
}

/** The live preview with its frame, and the fields that describe the same frame. */
export function CropEditor({ viewSize, form, ...previewProps }: CropEditorProps): ReactElement {
  const t = useCropMessages();
  const getErrorMessage = useErrorMessage();
  const { area } = form;
  const wholePage = { x: 0, y: 0, ...viewSize };
  const error = findCropError(area, viewSize, previewProps.pageIndex);
  const box = error ? wholePage : getCropBox(area, viewSize);
  const isBySize = area.pageSize !== undefined;

  function setBox(newBox: Rect, describesSize = isBySize): void {
    const newArea = toCropArea(newBox, viewSize);
    form.setArea(describesSize ? newArea : { ...newArea, pageSize: undefined });
  }

  return (
    <>
      <Section footnote={t('removalNote')}>
        <PagePreview {...previewProps} heightRatio={0.4}>
          {(page) => <CropFrame page={page} viewSize={viewSize} box={box} onChange={setBox} />}
        </PagePreview>
      </Section>
      <Card>
        <SegmentedControl
          label={t('mode')}
          options={[
            { value: false, label: t('margins') },
            { value: true, label: t('pageSize') },
          ]}
          value={isBySize}
          onChange={(describesSize) => setBox(box, describesSize)}
        />
        <LengthFields form={form} />
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        <View style={styles.chips}>
          {isBySize &&
            PAPER_NAMES.map((name) => (
              <Chip
                key={name}
                label={t(name)}
                onPress={() =>
                  form.setArea({ ...area, pageSize: layOutImagePage(viewSize, name).size })
                }
              />
            ))}
          <Chip icon={RotateCcw} label={t('reset')} onPress={() => setBox(wholePage)} />
          <View style={styles.units}>
            <SegmentedControl
              label={t('unit')}
              options={UNITS.map((unit) => ({ value: unit, label: t(unit) }))}
              value={form.unit}
              onChange={form.setUnit}
            />
          </View>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  units: { flexGrow: 1, minWidth: 150 },
});
