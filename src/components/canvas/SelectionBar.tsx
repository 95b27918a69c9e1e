import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { applyBox, changeBox } from '../../core/annotations/boxEdits';
import type { BoxAnnotation, TextAnnotation } from '../../core/entities/Annotation';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { IconButton } from '../IconButton';
import type { CanvasEditor } from './useCanvasEditor';
import { useCanvasMessages } from './useCanvasMessages';

const SCALE_STEP = 1.1;
const ANGLE_STEP_DEG = 15;
const CHANGES = [
  { label: 'smaller', icon: Minus, change: { scale: 1 / SCALE_STEP } },
  { label: 'larger', icon: Plus, change: { scale: SCALE_STEP } },
  { label: 'rotateLeft', icon: RotateCcw, change: { angleDeg: -ANGLE_STEP_DEG } },
  { label: 'rotateRight', icon: RotateCw, change: { angleDeg: ANGLE_STEP_DEG } },
] as const;

interface SelectionBarProps {
  editor: CanvasEditor;
  selection: BoxAnnotation;
  onEditText: (annotation: TextAnnotation) => void;
}

/** The buttons for the selected text or signature. */
export function SelectionBar({ editor, selection, onEditText }: SelectionBarProps): ReactElement {
  const t = useCanvasMessages();
  const common = useCommonMessages();
  return (
    <>
      {selection.kind === 'text' && (
        <IconButton
          variant="plain"
          color="accent"
          icon={Pencil}
          label={t('editText')}
          onPress={() => onEditText(selection)}
        />
      )}
      {CHANGES.map(({ label, icon, change }) => (
        <IconButton
          key={label}
          variant="plain"
          color="text"
          icon={icon}
          label={t(label)}
          onPress={() =>
            editor.putAnnotation(applyBox(selection, changeBox(selection, change, editor.pageSize)))
          }
        />
      ))}
      <IconButton
        variant="plain"
        color="danger"
        icon={Trash}
        label={common('remove')}
        onPress={() => editor.removeAnnotations([selection.id])}
      />
    </>
  );
}
