/** The only keys that the stand-in services accept. None is a real secret. */
export const STAND_IN_CREDENTIALS = {
  traktClientId: 'stand-in-trakt-client-id',
  tmdbToken: 'stand-in-tmdb-token',
  reviewsKey: 'stand-in-reviews-key',
  showtimesKey: 'stand-in-showtimes-key',
};
