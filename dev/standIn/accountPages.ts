import { Hono } from 'hono';
import { html } from 'hono/html';
import { type Html, page } from './page';
import type { TraktWorld } from './trakt/account/world';

const ROWS_SHOWN = 25;

/** Shows a developer what has reached each stand-in Trakt account. */
export function accountPages(world: TraktWorld): Hono {
  const app = new Hono();

  function section<T>(
    title: string,
    films: Map<number, T>,
    note?: (value: T) => string,
  ): Html {
    const rows = [...films]
      .slice(-ROWS_SHOWN)
      .reverse()
      .map(
        ([id, value]) =>
          html`<li>
            ${world.catalogue.byTraktId(id)?.title}${note?.(value)}
          </li>`,
      );
    return html`<h2>${title} (${films.size})</h2>
      <ul>
        ${rows}
      </ul>`;
  }

  app.get('/', c => {
    const links = [...world.accounts.keys()].map(
      name => html`<a class="choice" href="/accounts/${name}">${name}</a>`,
    );
    return c.html(
      page(
        'Stand-in Trakt accounts',
        html`<p>A test login appears here once it has been linked.</p>
          ${links}`,
      ),
    );
  });

  app.get('/accounts/:username', c => {
    const account = world.accounts.get(c.req.param('username'));
    if (!account) {
      return c.notFound();
    }
    const sections = [
      section('Ratings', account.ratings, ({ rating }) => `: ${rating}`),
      section(
        'Watched',
        account.history,
        ({ watchedAt }) => ` ×${watchedAt.length}`,
      ),
      section('Watchlist', account.watchlist),
      section('Collection', account.collection),
      ...[...account.lists.values()].map(list =>
        section(list.name, list.movies),
      ),
    ];
    return c.html(
      page(
        account.username,
        html`<p>The ${ROWS_SHOWN} newest of each kind.</p>
          ${sections}`,
      ),
    );
  });

  return app;
}
