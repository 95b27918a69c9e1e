import { Stack } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../../core/geometry/shapes';
import { createStyles } from '../../theme/createStyles';
import { ROW_HEIGHT } from '../../theme/tokens';
import { EditorScreen } from '../editor/EditorScreen';
import { LoadingState } from '../QueryView';
import { Toolbar } from '../Toolbar';
import { PageCanvas } from './PageCanvas';
import { PageNavigator } from './PageNavigator';
import { SelectionBar } from './SelectionBar';
import type { CanvasEditor } from './useCanvasEditor';
import { useCanvasEdits, type CanvasTool } from './useCanvasEdits';

// iOS would take a stroke to the right for the swipe that goes back.
const SCREEN_OPTIONS = { gestureEnabled: false };

interface CanvasEditorScreenProps {
  editor: CanvasEditor;
  tool: CanvasTool;
  /** Shown above the toolbar's buttons while nothing is selected. */
  toolOptions: ReactNode;
  /** Blocks the screen, so that Save cannot overtake an edit that is in progress. */
  isBusy: boolean;
  /** `ToolbarButton`s. */
  children: ReactNode;
}

/** The layout that Annotate and Sign share. */
export function CanvasEditorScreen(props: CanvasEditorScreenProps): ReactElement {
  const { editor, tool, toolOptions, isBusy, children } = props;
  const styles = useStyles();
  const edits = useCanvasEdits(editor, tool);
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });

  function measureCanvas({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // The keyboard shortens the screen behind a sheet, which must not reset the zoom.
    if (width !== canvasSize.width || height > canvasSize.height) {
      setCanvasSize({ width, height });
    }
  }

  const { selection } = editor;
  const accessory = (
    <View style={styles.accessory}>
      <View style={styles.options}>
        {selection && tool.kind === 'select' ? (
          <SelectionBar editor={editor} selection={selection} onEditText={tool.onEditText} />
        ) : (
          toolOptions
        )}
      </View>
    </View>
  );
  return (
    <>
      <EditorScreen editor={editor} tool={editor.saveTool}>
        <Stack.Screen options={SCREEN_OPTIONS} />
        <View testID="canvas-stage" onLayout={measureCanvas} style={styles.stage}>
          {canvasSize.height > 0 && (
            <PageCanvas
              key={`${editor.pageIndex} ${canvasSize.width} ${canvasSize.height}`}
              editor={editor}
              tool={tool}
              edits={edits}
              canvasSize={canvasSize}
            />
          )}
        </View>
        {editor.pageCount > 1 && <PageNavigator editor={editor} />}
        <Toolbar accessory={accessory}>{children}</Toolbar>
      </EditorScreen>
      {isBusy && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden' },
  accessory: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  options: {
    width: '100%',
    maxWidth: 420,
    height: ROW_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
}));
