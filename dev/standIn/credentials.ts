/** The only keys that the stand-in services accept. None is a real secret. */
export const STAND_IN_CREDENTIALS = {
  traktClientId: 'stand-in-trakt-client-id',
  traktRedirectUri: 'https://reeltally.example/link',
  tmdbToken: 'stand-in-tmdb-token',
  reviewsKey: 'stand-in-reviews-key',
  showtimesKey: 'stand-in-showtimes-key',
};
