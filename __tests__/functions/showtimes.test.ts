import { WEEK } from '../../contract/time';
import { Phone, proPhone } from '../../test/phone';
import { serverFirestore } from '../../test/server';
import { daysFromNow, findMovie } from '../../test/standIn';

async function showtimes(phone, fields = {}) {
  return phone.app.api.call('showtimes', {
    movieId: (await findMovie('Inception')).id,
    country: 'DE',
    language: 'en',
    place: { city: 'Berlin' },
    date: daysFromNow(2),
    ...fields,
  });
}

const failsWith = reason => ({ failure: { reason } });

test('a free user who calls the function directly is refused, whatever they claim', async () => {
  await expect(
    showtimes(new Phone().launch(), { isPro: true }),
  ).rejects.toMatchObject(failsWith('proRequired'));
});

test('Pro that was last verified 7 days ago is refused', async () => {
  const phone = await proPhone();
  await serverFirestore()
    .doc(`users/${phone.uid}`)
    .update({ 'entitlement.lastVerified': Date.now() - WEEK });

  await expect(showtimes(phone)).rejects.toMatchObject(
    failsWith('proRequired'),
  );
});

test('a country outside the 13 is refused', async () => {
  await expect(
    showtimes(await proPhone(), { country: 'JP' }),
  ).rejects.toMatchObject(failsWith('invalidRequest'));
});

test('cinemas come nearest first', async () => {
  const distances = (await showtimes(await proPhone())).map(
    cinema => cinema.distanceKm,
  );

  expect(distances.length).toBeGreaterThan(1);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
});

test('a city is found whatever its case, accents or spaces', async () => {
  const phone = await proPhone();

  expect(await showtimes(phone, { place: { city: '  KOLN ' } })).toEqual(
    await showtimes(phone, { place: { city: 'Köln' } }),
  );
});

test.each([
  ['NZ', 'Auckland'],
  ['US', 'Los Angeles'],
])(
  'in %s, sessions are in the daytime and evening of the cinema’s own clock',
  async (country, city) => {
    const cinemas = await showtimes(await proPhone(), {
      country,
      place: { city },
    });

    const times = cinemas.flatMap(cinema =>
      cinema.sessions.map(session => session.time),
    );
    expect(times).not.toEqual([]);
    expect(times.filter(time => time < '10:00')).toEqual([]);
  },
);

test('a film that plays nowhere has no cinemas', async () => {
  const movieId = (await findMovie('Casablanca')).id;

  expect(await showtimes(await proPhone(), { movieId })).toEqual([]);
});
