import { MINUTE } from '../../contract/time';
import { linkedPhone } from '../../test/phone';
import { callDirectly } from '../../test/server';
import { addMovie, daysFromNow, opensOn } from '../../test/standIn';

const requestFor = movie => ({ movieId: movie.id, message: '' });

test.each([
  [95, 95],
  [0, 120],
])(
  'a film with a runtime of %i is checked in for %i minutes',
  async (runtimeMin, minutes) => {
    const { phone } = await linkedPhone();

    const checkIn = await phone.app.api.call(
      'checkIn',
      requestFor(await addMovie('Timed', { runtimeMin })),
    );

    expect(checkIn.expiresAt - checkIn.startedAt).toBe(minutes * MINUTE);
  },
);

test('a second check-in is answered with a 409', async () => {
  const { phone } = await linkedPhone();
  await phone.app.api.call('checkIn', requestFor(await addMovie('First')));

  const answer = await callDirectly(
    phone,
    'checkIn',
    requestFor(await addMovie('Second')),
  );

  expect(answer).toMatchObject({ status: 409, reason: 'checkInConflict' });
});

test('a film that is not out yet is refused for that reason', async () => {
  const { phone } = await linkedPhone();
  const movie = await addMovie('Not Yet', opensOn(daysFromNow(30)));

  expect(await callDirectly(phone, 'checkIn', requestFor(movie))).toMatchObject(
    { reason: 'notReleased' },
  );
});
