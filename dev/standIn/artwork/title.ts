import sharp, { type OverlayOptions } from 'sharp';
import type { Film } from '../catalogue/film';
import type { Genre } from '../catalogue/genres';

// Each lists faces from macOS, Windows and Linux, then a generic fallback.
const GEOMETRIC = 'Futura, Century Gothic, URW Gothic, sans-serif Semi-Bold';
const CONDENSED =
  'Avenir Next Condensed, Roboto Condensed, Arial Narrow, sans-serif Bold';
const SERIF = 'Palatino, Palatino Linotype, P052, serif Bold';

const FONT_BY_GENRE: Partial<Record<Genre, string>> = {
  action: CONDENSED,
  crime: CONDENSED,
  thriller: CONDENSED,
  drama: SERIF,
  fantasy: SERIF,
  horror: SERIF,
  romance: SERIF,
  western: SERIF,
};

/** Where the title goes, in fractions of the poster's width. */
const BOX = { width: 0.82, height: 0.2, centreY: 1.31 };

/** The title as a layer for a poster, wrapped and sized to fill its box. */
export async function titleOverlay(
  film: Film,
  colour: string,
  posterWidth: number,
): Promise<OverlayOptions> {
  const [genre = 'drama'] = film.genres;
  const title = escapeXml(film.title.toUpperCase());
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${colour}">${title}</span>`,
      font: FONT_BY_GENRE[genre] ?? GEOMETRIC,
      width: Math.round(posterWidth * BOX.width),
      height: Math.round(posterWidth * BOX.height),
      align: 'centre',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });

  return {
    input: data,
    left: Math.round((posterWidth - info.width) / 2),
    top: Math.round(posterWidth * BOX.centreY - info.height / 2),
  };
}

function escapeXml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
