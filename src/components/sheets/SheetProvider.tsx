import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Sheet, type SheetAppearance } from './Sheet';

interface SheetRequest<Value> extends SheetAppearance {
  /** Called once: content that changes keeps its own state. `close` ends the sheet with a value. */
  render: (close: (value?: Value) => void) => ReactNode;
}

/** Resolves with the value given to `close`, or with undefined when the user dismisses the sheet. */
export type OpenSheet = <Value = void>(request: SheetRequest<Value>) => Promise<Value | undefined>;

interface OpenedSheet extends SheetAppearance {
  sheetId: number;
  children: ReactNode;
  onClose: () => void;
}

const OpenSheetContext = createContext<OpenSheet | null>(null);

/**
 * Draws sheets above the navigator. They are plain views and not `Modal`s, because iOS cannot
 * present a file picker or a share sheet while a `Modal` is closing.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<OpenedSheet[]>([]);
  const sheetCountRef = useRef(0);

  const openSheet = useCallback(<Value,>({ render, ...appearance }: SheetRequest<Value>) => {
    Keyboard.dismiss();
    sheetCountRef.current += 1;
    const sheetId = sheetCountRef.current;
    return new Promise<Value | undefined>((resolve) => {
      const close = (value?: Value): void => {
        setSheets((current) => current.filter((sheet) => sheet.sheetId !== sheetId));
        resolve(value);
      };
      const sheet = { ...appearance, sheetId, children: render(close), onClose: () => close() };
      setSheets((current) => [...current, sheet]);
    });
  }, []);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map(({ sheetId, ...sheet }, index) => (
        <View key={sheetId} aria-hidden={index < sheets.length - 1} style={StyleSheet.absoluteFill}>
          <Sheet {...sheet} />
        </View>
      ))}
    </OpenSheetContext>
  );
}

export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) {
    throw new Error('useOpenSheet requires a SheetProvider');
  }
  return openSheet;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
