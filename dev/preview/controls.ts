import type { DevSwitch } from '../services/devServices';
import type { MemoryNotifier } from '../services/memoryNotifier';

const NOTIFICATION_SHOWN_MS = 8000;

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
}

function showNextNotification(notifier: MemoryNotifier): void {
  const [next] = notifier.waiting();
  const text = next
    ? `${next.title}\n${next.body}`
    : 'No reminder is scheduled.';
  const banner = element('button', { className: 'notification' }, text);
  banner.onclick = () => {
    banner.remove();
    if (next) {
      notifier.tap();
    }
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), NOTIFICATION_SHOWN_MS);
}

interface Controls {
  addButton(label: string, onclick: () => void): void;
}

/** The developer's panel, beside the phone or folded away above it. */
export function showControls(
  switches: DevSwitch[],
  notifier: MemoryNotifier,
): Controls {
  const open = document.body.offsetWidth < innerWidth;
  const panel = element(
    'details',
    { id: 'controls', open },
    element('summary', {}, 'Dev'),
  );
  // Outside the body, which is the phone's frame.
  document.documentElement.append(panel);

  for (const { label, isOn, turn } of switches) {
    const box = element('input', { type: 'checkbox', checked: isOn() });
    box.onchange = () => turn(box.checked);
    panel.append(element('label', {}, box, ` ${label}`));
  }

  function addButton(label: string, onclick: () => void): void {
    panel.append(element('button', { onclick }, label));
  }

  addButton('Fire the next reminder', () => showNextNotification(notifier));
  return { addButton };
}
