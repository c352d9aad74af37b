import { EventEmitter } from 'node:events';
import type { Device } from '../../src/services/device';

export class FakeDevice implements Device {
  appVersion = '1.2.3';
  languageTags = ['en-US'];
  country = 'US';
  timeZone = 'UTC';
  /** The addresses, or `system settings`, that the app asked to open. */
  opened: string[] = [];
  private readonly events = new EventEmitter().setMaxListeners(0);

  locale = () => ({
    languageTags: this.languageTags,
    country: this.country,
    timeZone: this.timeZone,
  });
  onForeground = (listener: () => void) => this.on('foreground', listener);
  onBackground = (listener: () => void) => this.on('background', listener);
  openSystemSettings = () => this.opened.push('system settings');
  openUrl = (url: string) => this.opened.push(url);

  moveTo(state: 'foreground' | 'background') {
    this.events.emit(state);
  }

  private on(state: string, listener: () => void) {
    this.events.on(state, listener);
    return () => this.events.off(state, listener);
  }
}
