import {
  createContext,
  type Dispatch,
  type ReactNode,
  type RefObject,
  type SetStateAction,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { TextInput, View } from 'react-native';

import { useRequiredContext } from '@/utils/required-context';

import type { KeypadKey } from './apply-key';

export interface KeypadTarget {
  /** The field is required and empty. */
  isMissing: boolean;
  focus: () => void;
  pressKey: (key: KeypadKey) => void;
}

export interface FieldHandle {
  /** Encloses the input and its messages, and is kept in view while the field is active. */
  containerRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  /** Null for a field that uses the system keyboard. */
  keypadTargetRef: RefObject<KeypadTarget | null> | null;
  isSkippedByNext?: boolean;
}

interface FieldScopeValue {
  /** The field being edited. It stays active while a keypad key holds the focus. */
  activeField: FieldHandle | null;
  setActiveField: Dispatch<SetStateAction<FieldHandle | null>>;
  /** Blurs the active field, which hides the keypad or the system keyboard. */
  finishEditing: () => void;
  /** Returns false when the active field is the last one and no other is missing. */
  focusNextField: () => boolean;
  submitFields: () => void;
  isKeypadVisible: boolean;
  hasFractionKey: boolean;
  setHasFractionKey: (hasFractionKey: boolean) => void;
  /** The mounted number fields. */
  numberFields: Set<FieldHandle>;
}

const FieldScopeContext = createContext<FieldScopeValue | null>(null);

/** Fields mount in any order, so the reading order comes from their positions. */
function findNextField(
  fields: Set<FieldHandle>,
  activeField: FieldHandle,
): FieldHandle | undefined {
  const getTop = (field: FieldHandle): number =>
    field.containerRef.current?.getBoundingClientRect().top ?? 0;
  const orderedFields = [...fields].sort((first, second) => getTop(first) - getTop(second));
  const activeIndex = orderedFields.indexOf(activeField);
  return (
    orderedFields.slice(activeIndex + 1).find((field) => !field.isSkippedByNext) ??
    orderedFields.slice(0, activeIndex).find((field) => field.keypadTargetRef?.current?.isMissing)
  );
}

interface FieldScopeProps {
  /** Called for a hardware keyboard's Enter in the last number field. */
  onSubmit?: () => unknown;
  children: ReactNode;
}

/** Connects the fields of one screen or sheet to its keypad and its scroll view. */
export function FieldScope({ onSubmit, children }: FieldScopeProps): ReactNode {
  const [activeField, setActiveField] = useState<FieldHandle | null>(null);
  const [hasFractionKey, setHasFractionKey] = useState(false);
  const [numberFields] = useState(() => new Set<FieldHandle>());
  const submitRef = useRef(onSubmit);
  useLayoutEffect(() => {
    submitRef.current = onSubmit;
  });

  const value = useMemo(
    () => ({
      activeField,
      setActiveField,
      finishEditing() {
        activeField?.inputRef.current?.blur();
        setActiveField(null);
      },
      focusNextField() {
        const nextField = activeField && findNextField(numberFields, activeField);
        nextField?.keypadTargetRef?.current?.focus();
        return Boolean(nextField);
      },
      submitFields: () => void submitRef.current?.(),
      isKeypadVisible: activeField !== null && activeField.keypadTargetRef !== null,
      hasFractionKey,
      setHasFractionKey,
      numberFields,
    }),
    [activeField, hasFractionKey, numberFields],
  );
  return <FieldScopeContext value={value}>{children}</FieldScopeContext>;
}

export function useFieldScope(): FieldScopeValue {
  return useRequiredContext(FieldScopeContext, 'FieldScopeContext');
}
