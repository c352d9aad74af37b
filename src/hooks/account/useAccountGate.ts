import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useRuntime } from '../useRuntime';

export interface AccountGate {
  /** Runs the action now, or once the user has linked an account. */
  withAccount(action: () => void): void;
  prompt: { isOpen: boolean; onLink(): void; onClose(): void };
}

export function useAccountGate(): AccountGate {
  const { session } = useRuntime().stores;
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const begunAction = useRef<(() => void) | null>(null);

  // The link screen returns here whether it succeeded or was abandoned.
  useFocusEffect(
    useCallback(() => {
      const action = begunAction.current;
      begunAction.current = null;
      if (session.getState().account) {
        action?.();
      }
    }, [session]),
  );

  return {
    withAccount(action) {
      if (session.getState().account) {
        action();
      } else {
        begunAction.current = action;
        setIsOpen(true);
      }
    },
    prompt: {
      isOpen,
      onLink() {
        setIsOpen(false);
        navigation.navigate('LinkAccount');
      },
      onClose() {
        begunAction.current = null;
        setIsOpen(false);
      },
    },
  };
}
