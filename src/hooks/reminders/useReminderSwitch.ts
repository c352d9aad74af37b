import { useStore } from 'zustand';
import { useSetting } from '../settings/useSetting';
import { useRuntime } from '../useRuntime';

interface ReminderSwitch {
  isOn: boolean;
  /** The user has refused the permission, which only system settings can undo. */
  isDenied: boolean;
  turn(on: boolean): void;
  /** Asks for the permission, unless that has been done or is not wanted. */
  askOnce(): void;
}

export function useReminderSwitch(): ReminderSwitch {
  const { stores, reminders, services } = useRuntime();
  const { hasAsked, isPermitted } = useStore(stores.notifications);
  const [isWanted, setIsWanted] = useSetting('notifyEnabled');
  const isDenied = hasAsked && !isPermitted;

  return {
    isOn: isWanted && isPermitted,
    isDenied,
    turn(on) {
      setIsWanted(on);
      if (on && isDenied) {
        services.device.openSystemSettings();
      } else if (on) {
        reminders.askPermission();
      }
    },
    askOnce() {
      if (isWanted && !hasAsked) {
        reminders.askPermission();
      }
    },
  };
}
