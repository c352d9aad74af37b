import sharp from 'sharp';
import type { Film } from '../catalogue/film';
import { MOTIFS, type Art } from './art';
import { PALETTES } from './palettes';
import type { ImageKind } from './paths';
import { GROUND, HEIGHT, LEFT, WIDTH, seededRandom } from './scene';
import { rect, transformed } from './shapes';
import { titleOverlay } from './title';

/** How much of the scene each kind of image shows. */
const FRAMES = {
  poster: { width: (HEIGHT * 2) / 3, height: HEIGHT },
  backdrop: { width: WIDTH, height: (WIDTH * 9) / 16 },
};

export interface ImageRequest {
  film: Film;
  art: Art;
  kind: ImageKind;
  width: number;
}

export async function renderJpeg(request: ImageRequest): Promise<Buffer> {
  const { film, art, kind, width } = request;
  const image = sharp(Buffer.from(sceneSvg(request)));
  if (kind === 'poster') {
    image.composite([
      await titleOverlay(film, PALETTES[art.palette].light, width),
    ]);
  }
  return image.jpeg({ quality: 88, chromaSubsampling: '4:4:4' }).toBuffer();
}

function sceneSvg({ film, art, kind, width }: ImageRequest): string {
  const frame = FRAMES[kind];
  const height = Math.round((width * frame.height) / frame.width);
  const inks = PALETTES[art.palette];
  const motif = MOTIFS[art.motif](inks, seededRandom(film.tmdbId));
  // Mirroring half of the films sets apart those that share a motif.
  const direction = film.tmdbId % 2 === 0 ? -1 : 1;

  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="${-frame.width / 2} 0 ${frame.width} ${frame.height}" preserveAspectRatio="none">
      <linearGradient id="sky" x2="0" y2="1">
        <stop offset="0.05" stop-color="${inks.sky}"/>
        <stop offset="0.68" stop-color="${inks.horizon}"/>
      </linearGradient>
      ${rect([LEFT, 0], WIDTH, HEIGHT, 'url(#sky)')}
      ${transformed(`scale(${direction} 1)`, ...motif)}
      ${rect([LEFT, GROUND], WIDTH, HEIGHT - GROUND, inks.shadow)}
    </svg>`;
}
