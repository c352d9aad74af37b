import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../useRuntime';

/** Opens This Week after a tap on the notification, even one that launched the app. */
export function useOpenTappedReminder(): void {
  const { reminderTap } = useRuntime().stores;
  const navigation = useNavigation();
  const isWaiting = useStore(reminderTap, state => state.isWaiting);

  useEffect(() => {
    if (isWaiting) {
      reminderTap.setState({ isWaiting: false });
      navigation.navigate('ThisWeek');
    }
  }, [isWaiting, navigation, reminderTap]);
}
