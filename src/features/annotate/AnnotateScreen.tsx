import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pen from 'lucide-react-native/icons/pen';
import Plus from 'lucide-react-native/icons/plus';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';

import { CanvasEditorScreen } from '../../components/canvas/CanvasEditorScreen';
import { useCanvasEditor, type CanvasEditorProps } from '../../components/canvas/useCanvasEditor';
import type { CanvasTool } from '../../components/canvas/useCanvasEdits';
import { useCanvasMessages } from '../../components/canvas/useCanvasMessages';
import { useTextEditing } from '../../components/canvas/useTextEditing';
import { useTextLines } from '../../components/canvas/useTextLines';
import { IconButton } from '../../components/IconButton';
import { ToolbarButton } from '../../components/Toolbar';
import { ToolbarHint } from '../../components/ToolbarHint';
import { getPageScale } from '../../core/annotations/boxEdits';
import { snapHighlight } from '../../core/annotations/snapHighlight';
import { HIGHLIGHT_OPACITY } from '../../core/annotations/strokePath';
import type { Stroke } from '../../core/entities/Annotation';
import { DEFAULT_PEN_STYLES, PenOptions } from './components/PenOptions';
import { useAnnotateMessages } from './useAnnotateMessages';

const MODES = [
  { name: 'ink', icon: Pen },
  { name: 'highlight', icon: Highlighter },
  { name: 'text', icon: Type },
  { name: 'eraser', icon: Eraser },
] as const;

type ModeName = (typeof MODES)[number]['name'];

interface ModeProps {
  tool: CanvasTool;
  toolOptions: ReactElement;
}

interface AnnotateScreenProps extends CanvasEditorProps {
  startsWithText: boolean;
}

export function AnnotateScreen({ startsWithText, ...props }: AnnotateScreenProps): ReactElement {
  const t = useAnnotateMessages();
  const canvasMessages = useCanvasMessages();
  const editor = useCanvasEditor('annotate', props);
  const { isLayingOut, promptText, editText } = useTextEditing(editor);
  const [modeName, setModeName] = useState<ModeName>(startsWithText ? 'text' : 'ink');
  const [penStyles, setPenStyles] = useState(DEFAULT_PEN_STYLES);
  const textLines = useTextLines(editor);

  function createPenMode(kind: Stroke['kind']): ModeProps {
    const { color } = penStyles[kind];
    const width = penStyles[kind].width * getPageScale(editor.pageSize);
    return {
      tool: {
        kind: 'draw',
        color,
        width,
        opacity: kind === 'highlight' ? HIGHLIGHT_OPACITY : 1,
        onStroke(points) {
          const line = kind === 'highlight' ? snapHighlight(points, textLines) : undefined;
          editor.putAnnotation({ ...editor.createIdentity(), kind, color, width, points, ...line });
        },
      },
      toolOptions: (
        <PenOptions
          kind={kind}
          penStyle={penStyles[kind]}
          onChange={(penStyle) => setPenStyles({ ...penStyles, [kind]: penStyle })}
        />
      ),
    };
  }

  const propsByMode: Record<ModeName, ModeProps> = {
    ink: createPenMode('ink'),
    highlight: createPenMode('highlight'),
    text: {
      tool: { kind: 'select', onTapPage: promptText, onEditText: editText },
      toolOptions: (
        <>
          <ToolbarHint>{t('textHint')}</ToolbarHint>
          <IconButton
            variant="plain"
            color="accent"
            icon={Plus}
            label={canvasMessages('addText')}
            onPress={() => promptText(editor.getVisibleCenter())}
          />
        </>
      ),
    },
    eraser: { tool: { kind: 'erase' }, toolOptions: <ToolbarHint>{t('eraserHint')}</ToolbarHint> },
  };

  return (
    <CanvasEditorScreen editor={editor} isBusy={isLayingOut} {...propsByMode[modeName]}>
      {MODES.map(({ name, icon }) => (
        <ToolbarButton
          key={name}
          icon={icon}
          label={t(name)}
          isSelected={name === modeName}
          onPress={() => {
            setModeName(name);
            editor.selectAnnotation(undefined);
          }}
        />
      ))}
    </CanvasEditorScreen>
  );
}
