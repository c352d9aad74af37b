import { Hono } from 'hono';
import { z } from 'zod';
import { iso, movieRows, type SignedIn, writeMovies } from './json';

const REMOVALS = {
  ratings: 'unrate',
  watchlist: 'removeFromWatchlist',
  history: 'removePlays',
  collection: 'uncollect',
} as const;

export function syncRoutes(): Hono<SignedIn> {
  const app = new Hono<SignedIn>();

  app.get('/last_activities', c => {
    const { activities } = c.var.account;
    return c.json({
      all: iso(Math.max(...Object.values(activities))),
      movies: {
        rated_at: iso(activities.ratings),
        watched_at: iso(activities.watched),
        collected_at: iso(activities.collection),
        watchlisted_at: iso(activities.watchlist),
      },
      watchlist: { updated_at: iso(activities.watchlist) },
      lists: { updated_at: iso(activities.lists) },
    });
  });

  app.get('/ratings/movies', c =>
    movieRows(c, c.var.account.ratings, ({ rating, ratedAt }) => ({
      rating,
      rated_at: iso(ratedAt),
    })),
  );
  app.get('/watchlist/movies', c =>
    movieRows(c, c.var.account.watchlist, listedAt => ({
      listed_at: iso(listedAt),
    })),
  );
  app.get('/watched/movies', c =>
    movieRows(c, c.var.account.history, ({ watchedAt, updatedAt }) => ({
      plays: watchedAt.length,
      last_watched_at: iso(Math.max(...watchedAt.map(Number)) || null),
      last_updated_at: iso(updatedAt),
    })),
  );
  app.get('/collection/movies', c =>
    movieRows(c, c.var.account.collection, ({ collectedAt, updatedAt }) => ({
      collected_at: iso(collectedAt),
      updated_at: iso(updatedAt),
    })),
  );

  app.post('/ratings', c => {
    const { account } = c.var;
    return writeMovies(c, {
      apply: (id, movie) =>
        account.rate(id, z.number().parse(movie.rating), movie.rated_at),
      room: { held: account.ratings, limit: account.limits.ratings },
      needsPlay: true,
    });
  });
  app.post('/watchlist', c => {
    const { account } = c.var;
    return writeMovies(c, {
      apply: id => account.addToWatchlist(id),
      room: { held: account.watchlist, limit: account.limits.watchlist },
    });
  });
  app.post('/history', c =>
    writeMovies(c, {
      apply: (id, movie) => c.var.account.addPlay(id, movie.watched_at),
    }),
  );
  app.post('/collection', c => {
    const { account } = c.var;
    return writeMovies(c, {
      apply: (id, movie) => account.collect(id, movie.collected_at),
      room: { held: account.collection, limit: account.limits.collection },
    });
  });

  for (const [path, method] of Object.entries(REMOVALS)) {
    app.post(`/${path}/remove`, c =>
      writeMovies(c, { apply: id => c.var.account[method](id) }),
    );
  }

  return app;
}
