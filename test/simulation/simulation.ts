import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, MINUTE } from '../../contract/time';
import { createStandIn } from '../../dev/standIn/standIn';
import { everythingOn, findOn } from '../../src/modules/library/shelves';
import { movieOf } from '../builders';
import { createSimulatedClock } from './clock';
import { SimulatedPhone } from './phone';
import { createSimulatedServer } from './server';

export const SHELVES = ['ratings', 'watchlist', 'collection'];
export const FILM_COUNT = 2;

/** A score, 1 for being on a list, or 0 for being absent. */
const valueOf = entry => (entry ? (entry.score ?? 1) : 0);

/**
 * Two phones, one with its clock a day fast, and Trakt's website. It notes, as
 * they act, what each entry may rightly be once everything has synced.
 */
export function createSimulation() {
  const clock = createSimulatedClock();
  const standIn = createStandIn(clock.now);
  const { world, traffic } = standIn;
  const trakt = world.createAccount('user', true);
  const server = createSimulatedServer(
    standIn,
    world.grant(trakt).accessToken,
    clock,
  );
  const phones = [0, DAY].map(
    error =>
      new SimulatedPhone(server, { ...clock, now: () => clock.now() + error }),
  );
  const filler = index => movieOf(world.catalogue.filler(index));
  const movies = Array.from({ length: FILM_COUNT }, (_, index) =>
    filler(index),
  );
  movies.forEach(movie => trakt.addPlay(Number(movie.id)));

  const rightValues = new Map();
  const markedWatched = new Set();
  const listNames = [];

  function valueOnTrakt(shelf, movie) {
    const held = trakt[shelf].get(Number(movie.id));
    return held === undefined ? 0 : (held.rating ?? 1);
  }

  function valuesStillQueued(shelf, { id }) {
    return phones
      .map(
        phone =>
          findOn(phone.app.stores.queue.getState().shelves, { shelf, id })
            ?.change,
      )
      .filter(change => change?.action === 'save')
      .map(change => valueOf(change.entry));
  }

  const events = {
    tap({ phone, shelf, film, score }) {
      const { library } = phones[phone].app;
      const address = { shelf, id: movies[film].id };
      const shown = library.find(address);
      if (shelf === 'ratings' && score > 0) {
        library.rate(movies[film], score);
      } else if (shown) {
        library.remove(shown.entry);
      } else if (shelf !== 'ratings') {
        library.addTo(shelf, movies[film]);
      } else {
        return;
      }
      rightValues.set(`${shelf} ${film}`, [
        valueOf(library.find(address)?.entry),
      ]);
    },

    website({ shelf, film, score }) {
      const movie = movies[film];
      const [add, remove] = {
        ratings: ['rate', 'unrate'],
        watchlist: ['addToWatchlist', 'removeFromWatchlist'],
        collection: ['collect', 'uncollect'],
      }[shelf];
      const isAdding =
        shelf === 'ratings' ? score > 0 : valueOnTrakt(shelf, movie) === 0;
      if (isAdding) {
        trakt[add](Number(movie.id), shelf === 'ratings' ? score : undefined);
        rightValues.set(`${shelf} ${film}`, [valueOnTrakt(shelf, movie)]);
      } else if (valueOnTrakt(shelf, movie) > 0) {
        trakt[remove](Number(movie.id));
        // Trakt does not date a removal, so a change that is still queued may beat it.
        rightValues.set(`${shelf} ${film}`, [
          0,
          ...valuesStillQueued(shelf, movie),
        ]);
      }
    },

    markWatched({ phone, film }) {
      const unwatched = filler(FILM_COUNT + film);
      phones[phone].app.library.markWatched(unwatched, 'now');
      markedWatched.add(Number(unwatched.id));
    },

    createList({ phone }) {
      const { library } = phones[phone].app;
      const name = `List ${listNames.length}`;
      library.addTo(library.saveList({ name, description: '' }), movies[0]);
      listNames.push(name);
    },

    setOnline: ({ phone, isOnline }) => phones[phone].setOnline(isOnline),
    restart: ({ phone }) => phones[phone].restart(),
    mishap: ({ phone, mishap }) => phones[phone].mishaps.push(mishap),
    traktFault: ({ effect, match }) =>
      traffic.faults.set('next', { effect, match, times: 1 }),
    functionDies: ({ atSave }) => server.dieAtSave(atSave),
    timersFire: clock.fireTimers,
  };

  async function untilQuiet() {
    do {
      await nextTurn();
    } while (server.isBusy());
    clock.advance(2 * MINUTE);
  }

  async function syncToTheEnd(phone) {
    phone.setOnline(true);
    do {
      clock.fireTimers();
      await untilQuiet();
    } while (clock.hasTimers());
  }

  return {
    async play(history) {
      for (const event of history) {
        events[event.kind](event);
        await untilQuiet();
      }
    },

    async calmDown() {
      traffic.faults.clear();
      server.dieAtSave(Infinity);
      phones.forEach(phone => phone.mishaps.splice(0));
      for (const phone of [...phones, ...phones]) {
        await syncToTheEnd(phone);
      }
    },

    outcome: () => ({
      unsent: phones.flatMap(phone =>
        everythingOn(phone.app.stores.queue.getState().shelves),
      ),
      entries: SHELVES.flatMap(shelf =>
        movies.map((movie, film) => ({
          rightValues: rightValues.get(`${shelf} ${film}`) ?? [0],
          onTrakt: valueOnTrakt(shelf, movie),
          onPhones: phones.map(phone =>
            valueOf(phone.app.library.find({ shelf, id: movie.id })?.entry),
          ),
        })),
      ),
      playCounts: [...markedWatched].map(
        id => trakt.history.get(id)?.watchedAt.length,
      ),
      listsMade: listNames.map(name => `${name}: 1`).sort(),
      listsOnTrakt: [...trakt.lists.values()]
        .map(list => `${list.name}: ${list.movies.size}`)
        .sort(),
    }),
  };
}
