import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CanvasEditorScreen } from '../../components/canvas/CanvasEditorScreen';
import { useCanvasEditor, type CanvasEditorProps } from '../../components/canvas/useCanvasEditor';
import { useTextEditing } from '../../components/canvas/useTextEditing';
import { useTextLines } from '../../components/canvas/useTextLines';
import { playImpactHaptic } from '../../components/haptics';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { ToolbarButton } from '../../components/Toolbar';
import { ToolbarHint } from '../../components/ToolbarHint';
import { getDatePosition, placeSignature } from '../../core/annotations/placeSignature';
import type { Signature } from '../../core/entities/Signature';
import type { Point } from '../../core/geometry/shapes';
import { SignatureList } from './components/SignatureList';
import { useCreateSignature } from './data/useCreateSignature';
import { useSignatures } from './data/useSignatures';
import { useSignMessages } from './useSignMessages';

const DATE_FORMAT = { day: '2-digit', month: '2-digit', year: 'numeric' } as const;

export function SignScreen(props: CanvasEditorProps): ReactElement {
  const t = useSignMessages();
  const openSheet = useOpenSheet();
  const editor = useCanvasEditor('sign', props);
  const { isLayingOut, insertText, promptText, editText } = useTextEditing(editor);
  const textLines = useTextLines(editor);
  const signatures = useSignatures();
  const createSignature = useCreateSignature();

  function addPlacement({ id: signatureId, svgPath, color }: Signature, center: Point): void {
    const identity = editor.createIdentity();
    const box = { ...placeSignature(svgPath, center, editor.pageSize), rotationDeg: 0 };
    editor.putAnnotation({ ...identity, ...box, kind: 'signature', signatureId, svgPath, color });
    editor.selectAnnotation(identity.id);
    playImpactHaptic();
  }

  function chooseSignature(): Promise<Signature | 'new' | undefined> {
    return openSheet({
      title: t('chooseSignature'),
      render: (close) => (
        <>
          <SignatureList onSelect={close} />
          <Button
            variant="outlined"
            icon={Plus}
            label={t('newSignature')}
            onPress={() => close('new')}
          />
        </>
      ),
    });
  }

  async function addSignature(center: Point): Promise<void> {
    const choice = signatures.length === 0 ? 'new' : await chooseSignature();
    if (choice === 'new') {
      createSignature.mutate(undefined, {
        onSuccess: (signature) => signature && addPlacement(signature, center),
      });
    } else if (choice) {
      addPlacement(choice, center);
    }
  }

  /** With one signature there is nothing to choose. The toolbar still offers to draw another. */
  function signAtPoint(point: Point): void {
    if (signatures.length === 1) {
      addPlacement(signatures[0], point);
    } else {
      void addSignature(point);
    }
  }

  function addDate(): void {
    const placements = editor.pageAnnotations.filter((item) => item.kind === 'signature');
    const placement = placements.find((item) => item === editor.selection) ?? placements.at(-1);
    const point = placement
      ? getDatePosition(placement, textLines, editor.pageSize)
      : editor.getVisibleCenter();
    // The phone's region decides the order of day and month, whatever the app's language.
    insertText(point, new Date().toLocaleDateString(undefined, DATE_FORMAT));
  }

  return (
    <CanvasEditorScreen
      editor={editor}
      isBusy={isLayingOut}
      tool={{
        kind: 'select',
        onTapPage: signAtPoint,
        onEditText: editText,
      }}
      toolOptions={<ToolbarHint>{t('hint')}</ToolbarHint>}
    >
      <ToolbarButton
        icon={SignatureIcon}
        label={t('signature')}
        onPress={() => void addSignature(editor.getVisibleCenter())}
      />
      <ToolbarButton icon={Calendar} label={t('date')} onPress={addDate} />
      <ToolbarButton
        icon={Type}
        label={t('text')}
        onPress={() => promptText(editor.getVisibleCenter())}
      />
    </CanvasEditorScreen>
  );
}
