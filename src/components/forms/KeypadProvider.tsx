import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type RefObject,
  type SetStateAction,
  useContext,
  useMemo,
  useState,
} from 'react';
import type { UnitSystem } from '../../utils/model/fields';
import type { LengthInput } from '../../utils/units/parseLength';

export type KeypadHandlers = {
  typeKey: (box: keyof LengthInput, key: string) => void;
  focusNext: (box: keyof LengthInput) => void;
};

/** The length box that the keypad types into. */
export type KeypadTarget = {
  fieldName: string;
  box: keyof LengthInput;
  unitSystem: UnitSystem;
  handlersRef: RefObject<KeypadHandlers | null>;
};

type Keypad = {
  target: KeypadTarget | null;
  setTarget: Dispatch<SetStateAction<KeypadTarget | null>>;
};

const KeypadContext = createContext<Keypad>({ target: null, setTarget: () => undefined });

export function useKeypad(): Keypad {
  return useContext(KeypadContext);
}

export function KeypadProvider({ children }: { children: ReactNode }): ReactElement {
  const [target, setTarget] = useState<KeypadTarget | null>(null);
  const keypad = useMemo(() => ({ target, setTarget }), [target]);
  return <KeypadContext value={keypad}>{children}</KeypadContext>;
}
