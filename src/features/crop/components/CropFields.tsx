import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/form/SegmentedControl';
import { Card } from '../../../components/GroupedCard';
import { Notice } from '../../../components/Notice';
import { layOutImagePage } from '../../../core/scan/pageLayout';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { SPACING } from '../../../theme/tokens';
import { useCropBox, type CroppedPage } from '../data/useCropBox';
import { useCropMessages } from '../useCropMessages';
import { LengthFields } from './LengthFields';

const PAPER_NAMES = ['a4', 'letter', 'legal'] as const;
const UNITS = ['mm', 'in'] as const;

/** The lengths that describe the preview's frame. */
export function CropFields(croppedPage: CroppedPage): ReactElement | null {
  const t = useCropMessages();
  const getErrorMessage = useErrorMessage();
  const { cropBox } = useCropBox(croppedPage);
  if (!cropBox) {
    return null;
  }

  const { form } = croppedPage;
  const { wholePage, box, error, setBox } = cropBox;
  const isBySize = form.area.pageSize !== undefined;
  return (
    <Card>
      <SegmentedControl
        label={t('mode')}
        options={[
          { value: false, label: t('margins') },
          { value: true, label: t('pageSize') },
        ]}
        value={isBySize}
        onChange={(value) => setBox(box, value)}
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
                form.setArea({ ...form.area, pageSize: layOutImagePage(wholePage, name).size })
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
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  units: { flexGrow: 1, minWidth: 150 },
});
