import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TEXT_LENGTH, type TextAnnotation } from '../../core/entities/Annotation';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { FontPicker } from '../fonts/FontPicker';
import { useFontChoices } from '../fonts/useFontChoices';
import { useFontStyle } from '../fonts/useFontStyle';
import { ColorSwatches } from '../form/ColorSwatches';
import { SliderRow } from '../form/SliderRow';
import { TextField } from '../form/TextField';
import { GroupedCard } from '../GroupedCard';
import { Row } from '../Row';
import { useOpenSheet } from '../sheets/SheetProvider';
import { INK_PALETTE } from './palettes';
import { useCanvasMessages } from './useCanvasMessages';

const MIN_FONT_SIZE = 6;
const MAX_FONT_SIZE = 72;

export type TextFields = Pick<TextAnnotation, 'text' | 'fontId' | 'fontSize' | 'color'>;

interface TextFormProps {
  initialFields: TextFields;
  onChange: (fields: TextFields) => void;
  onDone: () => void;
}

export function TextForm({ initialFields, onChange, onDone }: TextFormProps): ReactElement {
  const t = useCanvasMessages();
  const common = useCommonMessages();
  const openSheet = useOpenSheet();
  const { bundledFonts, importedFonts } = useFontChoices();
  const [fields, setFields] = useState(initialFields);
  // A text whose font was deleted takes the default font once it is changed.
  const font =
    [...bundledFonts, ...importedFonts].find(({ id }) => id === fields.fontId) ?? bundledFonts[0];
  const fontStyle = useFontStyle(font.id);

  function updateFields(changes: Partial<TextFields>): void {
    const nextFields = { ...fields, fontId: font.id, ...changes };
    setFields(nextFields);
    onChange(nextFields);
  }

  async function chooseFont(): Promise<void> {
    const fontId = await openSheet<string>({
      title: t('font'),
      render: (close) => <FontPicker value={font.id} onSelect={close} />,
    });
    if (fontId !== undefined) {
      updateFields({ fontId });
    }
  }

  return (
    <>
      <TextField
        label={t('text')}
        autoFocus
        multiline
        maxLength={MAX_TEXT_LENGTH}
        value={fields.text}
        onChangeText={(text) => updateFields({ text })}
        style={[styles.input, fontStyle]}
      />
      <GroupedCard>
        <Row label={t('font')} value={font.family} onPress={() => void chooseFont()} />
        <SliderRow
          label={t('size')}
          valueLabel={t('sizeInPoints', { size: Math.round(fields.fontSize) })}
          value={fields.fontSize}
          min={MIN_FONT_SIZE}
          max={MAX_FONT_SIZE}
          step={1}
          onChange={(fontSize) => updateFields({ fontSize })}
        />
        <View style={styles.colors}>
          <ColorSwatches
            swatches={INK_PALETTE}
            value={fields.color}
            onChange={(color) => updateFields({ color })}
          />
        </View>
      </GroupedCard>
      <Button label={common('done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, maxHeight: 132, fontSize: 17, verticalAlign: 'top' },
  colors: { paddingVertical: SPACING.xs },
});
