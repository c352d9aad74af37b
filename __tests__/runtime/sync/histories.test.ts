import fc from 'fast-check';
import { MISHAPS } from '../../../test/simulation/phone';
import {
  createSimulation,
  FILM_COUNT,
  SHELVES,
} from '../../../test/simulation/simulation';

const phone = fc.constantFrom(0, 1);
const film = fc.nat(FILM_COUNT - 1);
const shelf = fc.constantFrom(...SHELVES);
/** 0 removes the rating. */
const score = fc.constantFrom(0, 3, 6, 9);

function event(kind, weight, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
  };
}

const histories = fc.array(
  fc.oneof(
    event('tap', 10, { phone, shelf, film, score }),
    event('website', 4, { shelf, film, score }),
    event('markWatched', 1, { phone, film }),
    event('createList', 1, { phone }),
    event('setOnline', 3, { phone, isOnline: fc.boolean() }),
    event('restart', 2, { phone }),
    event('mishap', 3, { phone, mishap: fc.constantFrom(...MISHAPS) }),
    event('traktFault', 3, {
      effect: fc.constantFrom('refuse', 'loseReply'),
      match: fc.constantFrom('^POST', '/movies'),
    }),
    event('functionDies', 2, { atSave: fc.integer({ min: 1, max: 6 }) }),
    event('timersFire', 4),
  ),
  { minLength: 10, maxLength: 50, size: 'max' },
);

test('after any history, two phones and Trakt agree and no acknowledged change is lost', async () => {
  const endsWell = fc.asyncProperty(histories, async history => {
    const simulation = createSimulation();

    await simulation.play(history);
    await simulation.calmDown();

    const { unsent, entries, playCounts, listsMade, listsOnTrakt } =
      simulation.outcome();
    expect(unsent).toEqual([]);
    for (const { rightValues, onTrakt, onPhones } of entries) {
      expect(onPhones).toEqual([onTrakt, onTrakt]);
      expect(rightValues).toContain(onTrakt);
    }
    expect(playCounts).toEqual(playCounts.map(() => 1));
    expect(listsOnTrakt).toEqual(listsMade);
  });

  await fc.assert(endsWell, { seed: 20270107, numRuns: 200 });
});
