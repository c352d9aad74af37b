import { addDays } from '../../../contract/time';
import { cycle } from './cycle';
import type { Film, Review, Scores } from './film';
import { samplePerson } from './samplePeople';
import { slugify } from './text';

/** The lowest percentage that counts as a favourable verdict. */
export const FRESH_THRESHOLD = 60;

const REVIEWS_PER_FILM = 7;

const PUBLICATIONS = [
  'The Harbour Courier',
  'Aisle Seat Quarterly',
  'Northgate Evening Post',
  'Second Reel',
  'The Lantern Review',
  'Matinee Dispatch',
  'Westmere Gazette',
  'Frame & Sprocket',
];

const PRAISE = [
  'Every scene knows why it is there, and most of them leave before you want them to.',
  'I went in tired and walked home the long way, just to keep thinking about it.',
  'The cast listen to each other so closely that even the pauses feel written for them.',
  'Made with a confidence that never hardens into showing off.',
  'See it on the largest screen in town, with someone who likes to argue afterwards.',
  'The last twenty minutes repay all the patience that the first twenty ask for.',
  'It trusts its audience, and the compliment is easy to return.',
  'A second viewing turns up a different and possibly better film.',
  'There are images here that I expect to remember for years.',
];

const COMPLAINTS = [
  'Handsome throughout, though I admired far more of it than I felt.',
  'A leaner film is hiding inside this one, about half an hour down.',
  'It explains itself just when it should leave us alone.',
  'The actors work hard to cover the gaps in the script.',
  'A bold opening gives way to a very cautious finish.',
];

const WARM_VERDICTS = [
  'pairs assured direction with a cast in top form, and lingers well after the lights come up.',
  'rewards close attention with craft, feeling and a finish that earns its effect.',
  'finds a voice of its own early on and holds it to the final frame.',
];

const COOL_VERDICT =
  'has bright moments and a willing cast, but never settles on the story it wants to tell.';

/** An invented consensus and reviews, as favourable as the critics' score. */
export function samplePress(film: {
  traktId: number;
  title: string;
  released: string;
  scores: Scores;
}): Pick<Film, 'consensus' | 'reviews'> {
  const approval = film.scores.critics;
  if (approval === null) {
    return { consensus: null, reviews: [] };
  }

  const verdict =
    approval >= FRESH_THRESHOLD
      ? cycle(WARM_VERDICTS, film.traktId)
      : COOL_VERDICT;
  const freshCount = Math.round((REVIEWS_PER_FILM * approval) / 100);
  return {
    consensus: `${film.title} ${verdict}`,
    reviews: Array.from({ length: REVIEWS_PER_FILM }, (_, index) =>
      sampleReview(
        film.traktId + index,
        addDays(film.released, -index),
        index < freshCount,
      ),
    ),
  };
}

function sampleReview(seed: number, date: string, fresh: boolean): Review {
  const publication = cycle(PUBLICATIONS, seed);
  return {
    critic: samplePerson(seed * 3),
    publication,
    date,
    quote: cycle(fresh ? PRAISE : COMPLAINTS, seed),
    fresh,
    url: `https://example.com/${slugify(publication)}/${date}`,
  };
}
