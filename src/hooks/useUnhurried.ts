import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

/** Follows a value once urgent updates have been drawn, and not while the screen is covered. */
export function useUnhurried<T>(value: T): T {
  const [lastInView, setLastInView] = useState(value);
  if (useIsFocused() && value !== lastInView) {
    setLastInView(value);
  }
  return useDeferredValue(lastInView);
}
