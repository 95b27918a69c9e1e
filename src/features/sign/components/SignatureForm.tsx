import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { INK_PALETTE } from '../../../components/canvas/palettes';
import { ColorSwatches } from '../../../components/form/ColorSwatches';
import { TextField } from '../../../components/form/TextField';
import { createSignaturePath } from '../../../core/annotations/signaturePath';
import type { StrokePoint } from '../../../core/annotations/strokePath';
import { MAX_SIGNATURE_NAME_LENGTH } from '../../../core/entities/Signature';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import type { SignatureFields } from '../../../use-cases/saveSignature';
import { useSignMessages } from '../useSignMessages';
import { SignaturePad } from './SignaturePad';

const SIGNATURE_PALETTE = INK_PALETTE.slice(0, 2);

interface SignatureFormProps {
  defaultName: string;
  onSave: (fields: SignatureFields) => void;
}

export function SignatureForm({ defaultName, onSave }: SignatureFormProps): ReactElement {
  const t = useSignMessages();
  const common = useCommonMessages();
  const [strokes, setStrokes] = useState<StrokePoint[][]>([]);
  const [color, setColor] = useState(SIGNATURE_PALETTE[0].color);
  const [name, setName] = useState('');
  const isEmpty = strokes.length === 0;
  return (
    <>
      <View>
        <SignaturePad
          strokes={strokes}
          color={color}
          onStroke={(points) => setStrokes((current) => [...current, points])}
        />
        <View style={styles.options}>
          <ColorSwatches swatches={SIGNATURE_PALETTE} value={color} onChange={setColor} />
          <Button
            variant="plain"
            label={common('clear')}
            isDisabled={isEmpty}
            onPress={() => setStrokes([])}
          />
        </View>
      </View>
      <TextField
        label={t('name')}
        placeholder={defaultName}
        maxLength={MAX_SIGNATURE_NAME_LENGTH}
        enterKeyHint="done"
        value={name}
        onChangeText={setName}
      />
      <Button
        label={t('saveSignature')}
        isDisabled={isEmpty}
        onPress={() =>
          onSave({ name: name.trim() || defaultName, svgPath: createSignaturePath(strokes), color })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
