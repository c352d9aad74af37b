import { addDays } from '../../../contract/time';
import { buildFilm } from './buildFilm';
import { cycle } from './cycle';
import type { Film } from './film';
import { GENRES, type Genre } from './genres';
import { FIRST_TRAKT_ID } from './ids';

const FILLER_COUNT = 50_000;
const EARLIEST_RELEASE = '1960-01-01';
const RELEASE_SPAN_DAYS = 23_000;

// The lists hold 37, 41 and 43 words. Those lengths share no factor, so stepping
// through all three together repeats no title within 37 × 41 × 43 films.
const ADJECTIVES =
  'Silent Crimson Last Hollow Golden Broken Distant Winter Midnight Paper Burning Quiet Restless Velvet Iron Lost Amber Electric Forgotten Gentle Hidden Ivory Jealous Kindred Lonely Northern Open Pale Reckless Scarlet Twilight Uncommon Vanishing Wandering Young Bitter Daring'.split(
    ' ',
  );
const NOUNS =
  'Harbour Letters Orchard Promise Signal Tide Garden Stranger Lantern Crossing Summer Witness Carnival Frontier Mirror Voyage Sisters Bridge Echo Kingdom Waltz Station Thief River Season Compass Island Verdict Parade Shadow Engine Ballad Horizon Fortune Pilgrim Tower Journey Wolves Bargain Rooms Skies'.split(
    ' ',
  );
const PLACES =
  'Lisbon Avalon Trieste Kyoto Marlow Odessa Tangier Galway Havana Bergen Cairo Dakota Verona Quebec Samarkand Antwerp Bombay Cordoba Dover Eden Fez Geneva Halifax Ithaca Jericho Krakow Lima Memphis Naples Oslo Patagonia Riga Seville Toledo Utah Valparaiso Warsaw Yukon Zanzibar Alaska Brooklyn Capri Delphi'.split(
    ' ',
  );

const ALL_GENRES = Object.keys(GENRES) as Genre[];

/** Filler is computed from its id, so a huge library takes no room here. */
export function buildFiller(traktId: number): Film | undefined {
  const index = traktId - FIRST_TRAKT_ID.filler;
  if (!Number.isInteger(index) || index < 0 || index >= FILLER_COUNT) {
    return undefined;
  }
  return buildFilm({
    traktId,
    title: `${cycle(ADJECTIVES, index)} ${cycle(NOUNS, index)} of ${cycle(PLACES, index)}`,
    released: addDays(EARLIEST_RELEASE, (index * 7919) % RELEASE_SPAN_DAYS),
    genres: [cycle(ALL_GENRES, index)],
  });
}
