import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from './useAppContext';

/** Asks before a form with unsaved input closes. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isSavedRef.current = true;
  };
}
