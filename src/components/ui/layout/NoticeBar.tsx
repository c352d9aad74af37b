import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { SECOND } from '../../../../contract/time';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRuntime } from '../../../hooks/useRuntime';

const SHOWN_FOR_MS = 8 * SECOND;

/** Shows the current notice on whichever screen is in front. */
export function NoticeBar(): ReactElement | null {
  const { notice } = useRuntime().stores;
  const current = useStore(notice, state => state.current);
  const isFocused = useIsFocused();
  useAnnouncement(isFocused ? current?.text : undefined);

  // Timed here, because Paper's timer does not start over for a new message.
  useEffect(() => {
    if (current) {
      const timer = setTimeout(
        () => notice.setState({ current: null }),
        SHOWN_FOR_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [current, notice]);

  if (!current || !isFocused) {
    return null;
  }
  return (
    <Snackbar
      visible
      action={current.action}
      duration={Infinity}
      onDismiss={() => notice.setState({ current: null })}
      wrapperStyle={styles.insideSafeArea}
    >
      {current.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ insideSafeArea: { paddingBottom: 0 } });
