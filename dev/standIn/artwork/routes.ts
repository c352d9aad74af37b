import { Hono } from 'hono';
import type { Catalogue } from '../catalogue/catalogue';
import { parseImageFile } from './paths';
import { renderJpeg, type ImageRequest } from './render';

const CACHED_IMAGES = 2_000;

const WIDTHS = {
  poster: [92, 154, 185, 342, 500, 780],
  backdrop: [300, 780, 1280],
};

/** Stands in for TMDB's and Trakt's image hosts. */
export function artworkRoutes(catalogue: Catalogue): Hono {
  const app = new Hono();
  const cache = new Map<string, Promise<Buffer>>();

  function cachedJpeg(key: string, request: ImageRequest): Promise<Buffer> {
    // Scrolling through a huge library would otherwise keep every poster.
    if (cache.size > CACHED_IMAGES) {
      cache.clear();
    }
    const jpeg = cache.get(key) ?? renderJpeg(request);
    cache.set(key, jpeg);
    return jpeg;
  }

  app.get('/:size/:file', async c => {
    const request = findImage(
      catalogue,
      c.req.param('size'),
      c.req.param('file'),
    );
    if (!request) {
      return c.text('File Not Found', 404);
    }
    return c.body(new Uint8Array(await cachedJpeg(c.req.path, request)), 200, {
      'Content-Type': 'image/jpeg',
      'Cache-Control': 'public, max-age=86400',
    });
  });

  return app;
}

function findImage(
  catalogue: Catalogue,
  size: string,
  file: string,
): ImageRequest | null {
  const image = parseImageFile(file);
  if (!image) {
    return null;
  }
  const { kind, tmdbId } = image;
  const film = catalogue.byTmdbId(tmdbId);
  const width =
    size === 'original'
      ? WIDTHS[kind].at(-1)
      : WIDTHS[kind].find(offered => size === `w${offered}`);
  return film?.art && width ? { film, art: film.art, kind, width } : null;
}
