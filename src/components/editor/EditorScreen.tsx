import { router } from 'expo-router';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../core/entities/Document';
import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { SPACING } from '../../theme/tokens';
import { runToolJob } from '../../use-cases/tools/runToolJob';
import type { Tool } from '../../use-cases/tools/Tool';
import { Button } from '../Button';
import { playSuccessHaptic } from '../haptics';
import { HeaderBar } from '../Header';
import { IconButton } from '../IconButton';
import { navigateBack } from '../navigation';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { showToast } from '../Toasts';
import { useToolMessages } from '../tools/useToolMessages';
import { useConfirmDiscard } from './useConfirmDiscard';
import type { Editor } from './useEditor';
import { useEditorMessages } from './useEditorMessages';

interface EditorScreenProps<State> {
  editor: Editor<State>;
  /** Saves the editor's state, which it receives as its options, as one revision. */
  tool: Tool<State>;
  /** Defaults to "Save". */
  saveLabel?: string;
  /** Runs after the editor has closed. `document` is a copy if the original is digitally signed. */
  onSaved?: (document: Document) => void;
  /** The editor's content and its bottom `Toolbar`. */
  children: ReactNode;
}

/** The scaffold of every editor: Cancel, undo, redo, Save, and a question before losing work. */
export function EditorScreen<State>({
  editor,
  tool,
  saveLabel,
  onSaved,
  children,
}: EditorScreenProps<State>): ReactElement {
  const t = useEditorMessages();
  const common = useCommonMessages();
  const toolMessages = useToolMessages();
  const getErrorMessage = useErrorMessage();
  const runtime = useRuntime();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  const save = useCancellableTask(async (options: State, controls) => {
    const request = { inputIds: [editor.document.id], options, ...controls };
    const { documents, isSignedCopy } = await runToolJob(runtime, tool, request);
    isSavedRef.current = true;
    await editor.deleteDraft();
    playSuccessHaptic();
    if (isSignedCopy) {
      showToast(toolMessages('signedCopy'), 'info');
      router.replace(`/documents/${documents[0].id}`);
    } else {
      showToast(t('saved'));
      navigateBack();
    }
    onSaved?.(documents[0]);
    return documents[0];
  });

  useLeaveGuard(editor.hasChanges, async () => {
    const canLeave = isSavedRef.current || (await confirmDiscard());
    if (canLeave) {
      void editor.deleteDraft();
    }
    return canLeave;
  });

  // An edit made during the save would be lost when the editor closes.
  const isFrozen = save.isPending || save.data !== undefined;
  return (
    <Screen>
      <HeaderBar>
        <View style={styles.leading}>
          <IconButton
            icon={X}
            label={common('cancel')}
            onPress={isFrozen ? save.cancel : navigateBack}
          />
        </View>
        <IconButton
          icon={Undo2}
          label={common('undo')}
          isDisabled={!editor.canUndo || isFrozen}
          onPress={editor.undo}
        />
        <IconButton
          icon={Redo2}
          label={common('redo')}
          isDisabled={!editor.canRedo || isFrozen}
          onPress={editor.redo}
        />
        <View style={styles.trailing}>
          <Button
            isCompact
            label={saveLabel ?? common('save')}
            isDisabled={!editor.hasChanges}
            isBusy={isFrozen}
            onPress={() => save.start(editor.state)}
          />
        </View>
      </HeaderBar>
      {save.error && (
        <View style={styles.error}>
          <Notice tone="error" message={getErrorMessage(save.error)} />
        </View>
      )}
      <View style={[styles.content, isFrozen && styles.frozen]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  leading: { flexGrow: 1, flexShrink: 1, width: 80 },
  trailing: { flexGrow: 1, minWidth: 80, alignItems: 'flex-end' },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  content: { flex: 1 },
  frozen: { pointerEvents: 'none' },
});
