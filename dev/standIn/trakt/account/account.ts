import type { Film } from '../../catalogue/film';

const LIMITS = {
  free: {
    lists: 5,
    listItems: 1000,
    watchlist: 1000,
    collection: 1000,
    ratings: 10_000,
  },
  vip: {
    lists: 100,
    listItems: 5000,
    watchlist: 5000,
    collection: 100_000,
    ratings: 20_000,
  },
};

export interface PersonalList {
  id: number;
  name: string;
  description: string | null;
  createdAt: number;
  updatedAt: number;
  /** When each movie was listed, by its Trakt id. */
  movies: Map<number, number>;
  showCount: number;
}

interface History {
  /** Null for a play on an unknown date. */
  watchedAt: (number | null)[];
  updatedAt: number;
}

type Activity = 'ratings' | 'watchlist' | 'watched' | 'collection' | 'lists';

function cutTo(unitMs: number, instant: number): number {
  return Math.floor(instant / unitMs) * unitMs;
}

/** One Trakt account. The API and the "website" both change it through these methods. */
export class TraktAccount {
  readonly ratings = new Map<number, { rating: number; ratedAt: number }>();
  readonly watchlist = new Map<number, number>();
  readonly history = new Map<number, History>();
  readonly collection = new Map<
    number,
    { collectedAt: number; updatedAt: number }
  >();
  readonly lists = new Map<number, PersonalList>();
  readonly activities = {
    ratings: 0,
    watchlist: 0,
    watched: 0,
    collection: 0,
    lists: 0,
  };
  readonly limits: (typeof LIMITS)['free'];
  lastWriteAt = 0;
  private lastCheckIn: { movieId: number; expiresAt: number } | null = null;
  private lastListId = 0;

  constructor(
    readonly username: string,
    readonly isVip: boolean,
    private readonly now: () => number,
  ) {
    this.limits = isVip ? LIMITS.vip : LIMITS.free;
  }

  /** Trakt stamps each write, to the second. */
  private stamp(activity: Activity): number {
    this.activities[activity] = cutTo(1000, this.now());
    return this.activities[activity];
  }

  rate(movieId: number, rating: number, ratedAt: number = this.now()): void {
    this.ratings.set(movieId, { rating, ratedAt: cutTo(1000, ratedAt) });
    this.stamp('ratings');
  }

  unrate(movieId: number): void {
    if (this.ratings.delete(movieId)) {
      this.stamp('ratings');
    }
  }

  addToWatchlist(movieId: number): void {
    if (!this.watchlist.has(movieId)) {
      this.watchlist.set(movieId, this.stamp('watchlist'));
    }
  }

  removeFromWatchlist(movieId: number): void {
    if (this.watchlist.delete(movieId)) {
      this.stamp('watchlist');
    }
  }

  /** Like Trakt, it checks for no duplicate, and drops the film from the watchlist. */
  addPlay(movieId: number, at: number | null = this.now()): void {
    const earlier = this.history.get(movieId)?.watchedAt ?? [];
    this.history.set(movieId, {
      watchedAt: [...earlier, at && cutTo(60_000, at)],
      updatedAt: this.stamp('watched'),
    });
    this.removeFromWatchlist(movieId);
  }

  removePlays(movieId: number): void {
    if (this.history.delete(movieId)) {
      this.stamp('watched');
    }
  }

  collect(movieId: number, collectedAt: number = this.now()): void {
    this.collection.set(movieId, {
      collectedAt,
      updatedAt: this.stamp('collection'),
    });
  }

  uncollect(movieId: number): void {
    if (this.collection.delete(movieId)) {
      this.stamp('collection');
    }
  }

  createList(
    name: string,
    description: string | null = null,
    showCount: number = 0,
  ): number {
    const id = ++this.lastListId;
    const createdAt = this.stamp('lists');
    const movies = new Map<number, number>();
    this.lists.set(id, {
      id,
      name,
      description,
      createdAt,
      updatedAt: createdAt,
      movies,
      showCount,
    });
    return id;
  }

  private changeList(
    listId: number,
    change: (list: PersonalList) => void,
  ): void {
    const list = this.lists.get(listId);
    if (list) {
      list.updatedAt = this.stamp('lists');
      change(list);
    }
  }

  editList(
    listId: number,
    name: string,
    description: string | null = null,
  ): void {
    this.changeList(listId, list => Object.assign(list, { name, description }));
  }

  addToList(listId: number, movieId: number): void {
    this.changeList(listId, ({ movies, updatedAt }) =>
      movies.set(movieId, movies.get(movieId) ?? updatedAt),
    );
  }

  removeFromList(listId: number, movieId: number): void {
    this.changeList(listId, list => list.movies.delete(movieId));
  }

  deleteList(listId: number): void {
    this.changeList(listId, () => this.lists.delete(listId));
  }

  activeCheckIn(): { movieId: number; expiresAt: number } | null {
    const checkIn = this.lastCheckIn;
    return checkIn && checkIn.expiresAt > this.now() ? checkIn : null;
  }

  /** The play enters the history at once, dated to the film's end. */
  checkIn(film: Film): number {
    const expiresAt = this.now() + (film.runtimeMin || 90) * 60_000;
    this.lastCheckIn = { movieId: film.traktId, expiresAt };
    this.addPlay(film.traktId, expiresAt);
    return expiresAt;
  }

  cancelCheckIn(): void {
    const checkIn = this.activeCheckIn();
    this.lastCheckIn = null;
    const history = checkIn && this.history.get(checkIn.movieId);
    if (history) {
      history.watchedAt.pop();
      history.updatedAt = this.stamp('watched');
      if (history.watchedAt.length === 0) {
        this.removePlays(checkIn.movieId);
      }
    }
  }
}
