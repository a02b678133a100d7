import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DialogLayer } from './DialogLayer';

/** Resolves with the value given to `closeDialog`, or undefined when the user dismisses it. */
export type ShowDialog = <Result = void>(
  renderDialog: (closeDialog: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

type OpenDialog = { id: number; content: ReactNode };

export const DialogContext = createContext<ShowDialog | null>(null);

/**
 * Dialogs are views above the navigator instead of `Modal`s, because iOS cannot present a share
 * sheet, a picker or another modal while one is closing. They have no screen context.
 */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogs, setDialogs] = useState<OpenDialog[]>([]);
  const nextIdRef = useRef(0);

  const showDialog = useCallback<ShowDialog>((renderDialog) => {
    Keyboard.dismiss();
    const id = nextIdRef.current++;
    return new Promise((resolve) => {
      const content = renderDialog((result) => {
        setDialogs((openDialogs) => openDialogs.filter((dialog) => dialog.id !== id));
        resolve(result);
      });
      setDialogs((openDialogs) => [...openDialogs, { id, content }]);
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={dialogs.length > 0} collapsable={false} style={styles.app}>
        {children}
      </View>
      {dialogs.map(({ id, content }, index) => (
        <DialogLayer key={id} isTopmost={index === dialogs.length - 1}>
          {content}
        </DialogLayer>
      ))}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
