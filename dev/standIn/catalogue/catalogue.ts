import { addDays } from '../../../contract/time';
import { buildFilm } from './buildFilm';
import { buildFiller } from './filler';
import { isReleasedBy, type Film } from './film';
import { FIRST_TRAKT_ID, freshTraktId, fromInventedId } from './ids';
import { buildNewReleases } from './newReleases';
import { buildWellKnownFilms } from './wellKnown';

const BOX_OFFICE_SIZE = 10;

export interface Catalogue {
  /** The named films: the well-known ones, then the invented new releases. */
  films(): Film[];
  /** The named films and every one that was added or updated. */
  searchable(): Film[];
  trending(): Film[];
  boxOffice(): Film[];
  byTraktId(id: number): Film | undefined;
  byTmdbId(id: number): Film | undefined;
  byImdbId(id: string): Film | undefined;
  /** Throws when no searchable film has exactly this title. */
  byTitle(title: string): Film;
  /** One of 50,000 invented films for filling large libraries. */
  filler(index: number): Film;
  /** Adds a film that can be searched and looked up but is in no section. */
  add(fields: Partial<Film> & { title: string }): Film;
  update(traktId: number, fields: Partial<Film>): void;
}

export function createCatalogue(today: string): Catalogue {
  const wellKnown = buildWellKnownFilms();
  const newReleases = buildNewReleases(today);
  const storedByTraktId = new Map<number, Film>();
  const storedByTmdbId = new Map<number, Film>();

  function store(film: Film): Film {
    storedByTraktId.set(film.traktId, film);
    storedByTmdbId.set(film.tmdbId, film);
    return film;
  }

  function films(): Film[] {
    return [...wellKnown, ...newReleases];
  }

  function searchable(): Film[] {
    return [...storedByTraktId.values()];
  }

  function trending(): Film[] {
    return [...wellKnown];
  }

  function boxOffice(): Film[] {
    const yesterday = addDays(today, -1);
    return newReleases
      .filter(film => isReleasedBy(film, yesterday))
      .sort((a, b) => b.popularity - a.popularity)
      .slice(0, BOX_OFFICE_SIZE);
  }

  function byTraktId(id: number): Film | undefined {
    return storedByTraktId.get(id) ?? buildFiller(id);
  }

  function byTmdbId(id: number): Film | undefined {
    return storedByTmdbId.get(id) ?? buildFiller(fromInventedId(id));
  }

  function byImdbId(id: string): Film | undefined {
    return (
      searchable().find(film => film.imdbId === id) ??
      buildFiller(fromInventedId(Number(id.replace('tt', ''))))
    );
  }

  function byTitle(title: string): Film {
    const match = searchable().find(film => film.title === title);
    return required(match, `film called "${title}"`);
  }

  function filler(index: number): Film {
    return required(
      byTraktId(FIRST_TRAKT_ID.filler + index),
      `filler film ${index}`,
    );
  }

  function add(fields: Partial<Film> & { title: string }): Film {
    return store(buildFilm({ traktId: freshTraktId(), ...fields }));
  }

  function update(traktId: number, fields: Partial<Film>): void {
    const film = required(byTraktId(traktId), `film ${traktId}`);
    storedByTmdbId.delete(film.tmdbId);
    store(Object.assign(film, fields));
  }

  films().forEach(store);

  return {
    films,
    searchable,
    trending,
    boxOffice,
    byTraktId,
    byTmdbId,
    byImdbId,
    byTitle,
    filler,
    add,
    update,
  };
}

function required(film: Film | undefined, description: string): Film {
  if (!film) {
    throw new Error(`The catalogue has no ${description}`);
  }
  return film;
}
