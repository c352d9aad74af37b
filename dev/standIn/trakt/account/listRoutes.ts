import { type Context, Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { pagedJson } from '../paging';
import type { PersonalList } from './account';
import {
  accountLimitReached,
  iso,
  movieRows,
  type SignedIn,
  writeMovies,
} from './json';

const listFields = z.object({
  name: z.string().min(1),
  description: z.string().nullish(),
});

function listJson(list: PersonalList): object {
  return {
    name: list.name,
    description: list.description || null,
    privacy: 'private',
    created_at: iso(list.createdAt),
    updated_at: iso(list.updatedAt),
    item_count: list.movies.size + list.showCount,
    ids: { trakt: list.id, slug: `list-${list.id}` },
  };
}

function findList(
  c: Context<SignedIn>,
  id: number = Number(c.req.param('id')),
): PersonalList {
  const list = c.var.account.lists.get(id);
  if (!list) {
    throw new HTTPException(404);
  }
  return list;
}

export function listRoutes(): Hono<SignedIn> {
  const app = new Hono<SignedIn>();

  app.get('/', c => pagedJson(c, [...c.var.account.lists.values()], listJson));

  // Like Trakt, it makes a second list when a creation is repeated.
  app.post('/', async c => {
    const { account } = c.var;
    const { name, description } = listFields.parse(await c.req.json());
    if (account.lists.size >= account.limits.lists) {
      return accountLimitReached(c);
    }
    return c.json(
      listJson(findList(c, account.createList(name, description))),
      201,
    );
  });

  app.put('/:id', async c => {
    const { name, description } = listFields.parse(await c.req.json());
    c.var.account.editList(findList(c).id, name, description);
    return c.json(listJson(findList(c)));
  });

  app.delete('/:id', c => {
    c.var.account.deleteList(findList(c).id);
    return c.body(null, 204);
  });

  app.get('/:id/items/movie', c =>
    movieRows(c, findList(c).movies, listedAt => ({
      listed_at: iso(listedAt),
    })),
  );

  app.post('/:id/items', c => {
    const { account } = c.var;
    const list = findList(c);
    return writeMovies(c, {
      apply: movieId => account.addToList(list.id, movieId),
      room: {
        held: list.movies,
        limit: account.limits.listItems - list.showCount,
      },
    });
  });

  app.post('/:id/items/remove', c => {
    const list = findList(c);
    return writeMovies(c, {
      apply: movieId => c.var.account.removeFromList(list.id, movieId),
    });
  });

  return app;
}
