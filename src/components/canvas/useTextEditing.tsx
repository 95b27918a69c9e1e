import { pick } from 'es-toolkit';
import { useState } from 'react';

import { getPageScale } from '../../core/annotations/boxEdits';
import { createTextBox, getWrapWidthEm, resizeTextBox } from '../../core/annotations/textBox';
import type { TextAnnotation } from '../../core/entities/Annotation';
import { DEFAULT_FONT_ID } from '../../core/entities/FontAsset';
import type { Point } from '../../core/geometry/shapes';
import { useAction } from '../../hooks/useAction';
import { renderTextImage } from '../../use-cases/documents/renderTextImage';
import { useDialogs } from '../sheets/useDialogs';
import { INK_PALETTE } from './palettes';
import { TextForm, type TextFields } from './TextForm';
import type { CanvasEditor } from './useCanvasEditor';
import { useCanvasMessages } from './useCanvasMessages';

const DEFAULT_FIELDS: TextFields = {
  text: '',
  fontId: DEFAULT_FONT_ID,
  fontSize: 12,
  color: INK_PALETTE[0].color,
};

interface TextEditing {
  /** Whether a text is on its way into the editor's state. */
  isLayingOut: boolean;
  /** Puts `text` on the page, starting at `point`. */
  insertText: (point: Point, text: string) => void;
  /** Asks for a text that starts at `point`. */
  promptText: (point: Point) => void;
  editText: (annotation: TextAnnotation) => void;
}

export function useTextEditing(editor: CanvasEditor): TextEditing {
  const t = useCanvasMessages();
  const dialogs = useDialogs();
  const [lastFields, setLastFields] = useState(DEFAULT_FIELDS);
  const { document, pageSize } = editor;
  const pageScale = getPageScale(pageSize);

  const layOutText = useAction(async (runtime, annotation: TextAnnotation) => {
    const maxWidthEm = getWrapWidthEm(annotation, pageSize);
    const content = { ...pick(annotation, ['text', 'fontId', 'color']), maxWidthEm };
    const size = await renderTextImage(runtime, document, annotation.id, content);
    editor.putAnnotation(resizeTextBox(annotation, size, pageSize));
    editor.selectAnnotation(annotation.id);
  });

  function createText(point: Point, fields: TextFields): TextAnnotation {
    const fontSize = fields.fontSize * pageScale;
    const box = createTextBox(point, fontSize);
    return { ...editor.createIdentity(), kind: 'text', ...fields, ...box, fontSize };
  }

  /** Dismissing the sheet keeps the text too. */
  async function showForm(title: string, annotation: TextAnnotation): Promise<void> {
    const initialFields = {
      ...pick(annotation, ['text', 'fontId', 'color']),
      fontSize: annotation.fontSize / pageScale,
    };
    let fields = initialFields;
    const storeFields = (changedFields: TextFields): void => {
      fields = changedFields;
    };
    const isDone = await dialogs.openSheet<boolean>({
      title,
      render: (close) => (
        <TextForm initialFields={initialFields} onChange={storeFields} onDone={() => close(true)} />
      ),
    });
    setLastFields({ ...fields, text: '' });

    const text = fields.text.trimEnd();
    const editedText = { ...annotation, ...fields, text, fontSize: fields.fontSize * pageScale };
    if (text === '') {
      editor.removeAnnotations([annotation.id]);
    } else if (fields !== initialFields || !editor.state.includes(annotation)) {
      // Reopening a form that the user dismissed would leave no way out.
      const recoverText = isDone ? showForm : offerRetry;
      layOutText.mutate(editedText, { onError: () => void recoverText(title, editedText) });
    }
  }

  async function offerRetry(title: string, annotation: TextAnnotation): Promise<void> {
    const isDiscarded = await dialogs.confirm({
      title: t('textFailed'),
      confirmLabel: t('discardText'),
      cancelLabel: t('keepText'),
      isDestructive: true,
    });
    if (!isDiscarded) {
      await showForm(title, annotation);
    }
  }

  return {
    isLayingOut: layOutText.isPending,
    insertText: (point, text) => layOutText.mutate(createText(point, { ...DEFAULT_FIELDS, text })),
    promptText: (point) => void showForm(t('addText'), createText(point, lastFields)),
    editText: (annotation) => void showForm(t('editText'), annotation),
  };
}
