import { FakeDevice } from '../../../test/fakes/fakeDevice';
import { createFakePush } from '../../../test/fakes/fakePush';
import { HastyClock } from '../../../test/fakes/hastyClock';
import { MemoryStorage } from '../../../test/fakes/memoryStorage';

const FRIDAY = 5;
const namesItsDay = (day, isLast) => ({
  title: isLast ? 'last' : 'week',
  body: day,
});

function pushAt(isoTime, timeZone) {
  const clock = new HastyClock();
  const device = Object.assign(new FakeDevice(), { timeZone });
  clock.setTo(isoTime);
  const push = createFakePush({ clock, device, storage: new MemoryStorage() });
  return {
    push,
    clock,
    device,
    rebuild: () => push.scheduleWeekly(FRIDAY, 10, namesItsDay),
    waiting: () =>
      push.system
        .waiting()
        .map(({ body, at }) => `${body} at ${new Date(at).toISOString()}`),
  };
}

test('three weeks across a clock change each get their own text at 10:00 local', async () => {
  const { rebuild, waiting } = pushAt('2027-03-17T12:00Z', 'Europe/Berlin');

  await rebuild();

  expect(waiting().slice(0, 3)).toEqual([
    '2027-03-19 at 2027-03-19T09:00:00.000Z',
    '2027-03-26 at 2027-03-26T09:00:00.000Z',
    '2027-04-02 at 2027-04-02T08:00:00.000Z',
  ]);
});

test.each([
  ['America/Los_Angeles', '2027-03-12T18:00:00.000Z'],
  ['Pacific/Auckland', '2027-03-11T21:00:00.000Z'],
])(
  'the notification of Friday 12 March is about that day in %s',
  async (timeZone, instant) => {
    const { rebuild, waiting } = pushAt('2027-03-09T00:00Z', timeZone);

    await rebuild();

    expect(waiting()[0]).toBe(`2027-03-12 at ${instant}`);
  },
);

test('two rebuilds at once leave one notification for each of 12 weeks', async () => {
  const { push, waiting } = pushAt('2027-03-17T12:00Z', 'UTC');

  await Promise.all([
    push.scheduleWeekly(1, 8, namesItsDay),
    push.scheduleWeekly(FRIDAY, 10, namesItsDay),
  ]);

  expect(waiting()).toHaveLength(12);
  expect(waiting()[0]).toBe('2027-03-19 at 2027-03-19T10:00:00.000Z');
});

test('only the twelfth notification is told that it is the last', async () => {
  const { push, rebuild } = pushAt('2027-03-17T12:00Z', 'UTC');

  await rebuild();

  expect(push.system.waiting().findIndex(({ title }) => title === 'last')).toBe(
    11,
  );
});

describe('when the app opens at 10:02', () => {
  async function twoMinutesLate() {
    const phone = pushAt('2027-03-17T12:00Z', 'UTC');
    await phone.rebuild();
    phone.clock.setTo('2027-03-19T10:02Z');
    return phone;
  }

  test('a 10:00 notification that Android has not shown yet still waits, once', async () => {
    const { rebuild, waiting } = await twoMinutesLate();

    await rebuild();
    await rebuild();

    expect(
      waiting().filter(text => text.startsWith('2027-03-19')),
    ).toHaveLength(1);
  });

  test('a 10:00 notification that was shown does not come again', async () => {
    const { push, rebuild, waiting } = await twoMinutesLate();
    push.fireNext();

    await rebuild();

    expect(waiting()[0]).toMatch(/^2027-03-26/);
  });
});

test('flying west after the notification does not bring it a second time', async () => {
  const { push, clock, device, rebuild, waiting } = pushAt(
    '2027-03-17T12:00Z',
    'Europe/Berlin',
  );
  await rebuild();
  push.fireNext();

  clock.setTo('2027-03-19T15:00Z');
  device.timeZone = 'America/Los_Angeles';
  await rebuild();

  expect(waiting()[0]).toBe('2027-03-26 at 2027-03-26T17:00:00.000Z');
});

test('flying east past the hour does not lose that week’s notification', async () => {
  const { clock, device, rebuild, waiting } = pushAt(
    '2027-03-17T12:00Z',
    'America/New_York',
  );
  await rebuild();

  clock.setTo('2027-03-19T11:00Z');
  device.timeZone = 'Europe/Berlin';
  await rebuild();

  expect(waiting()[0]).toMatch(/^2027-03-19/);
});
