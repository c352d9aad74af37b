import type { Stop } from '../../src/services/clock';
import type { LocalNotification, Notifier } from '../../src/services/push';

/** Stands in for the system's notifications, in the preview and in tests. */
export class MemoryNotifier implements Notifier {
  /** What the user will answer when asked. */
  allows = true;
  isPermitted = false;
  private readonly byId = new Map<string, LocalNotification>();
  private listener: (() => void) | null = null;
  private wasTappedWhileClosed = false;

  hasPermission = async (): Promise<boolean> => this.isPermitted;

  requestPermission = async (): Promise<boolean> => {
    this.isPermitted ||= this.allows;
    return this.isPermitted;
  };

  schedule = async (notification: LocalNotification): Promise<void> => {
    this.byId.set(notification.id, notification);
  };

  waitingIds = async (): Promise<string[]> => [...this.byId.keys()];

  unschedule = async (id: string): Promise<void> => {
    this.byId.delete(id);
  };

  onOpen = (listener: () => void): Stop => {
    this.listener = listener;
    if (this.wasTappedWhileClosed) {
      this.tap();
    }
    return () => {
      this.listener = null;
    };
  };

  /** Soonest first. */
  waiting(): LocalNotification[] {
    return [...this.byId.values()].sort((a, b) => a.at - b.at);
  }

  tap(): void {
    this.wasTappedWhileClosed = this.listener === null;
    this.listener?.();
  }
}
