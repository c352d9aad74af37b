import type { Context } from 'hono';

const ERRORS = {
  badKey: {
    http: 401,
    code: 7,
    message: 'Invalid API key: You must be granted a valid key.',
  },
  badPage: {
    http: 400,
    code: 22,
    message: 'Invalid page: expected a whole number from 1 to 500.',
  },
  badDate: {
    http: 400,
    code: 23,
    message: 'Invalid date: Format needs to be YYYY-MM-DD.',
  },
  tooManyAppends: {
    http: 400,
    code: 27,
    message: 'Too many append to response objects: the maximum is 20.',
  },
  notFound: {
    http: 404,
    code: 34,
    message: 'The resource you requested could not be found.',
  },
} as const;

export function tmdbError(c: Context, name: keyof typeof ERRORS): Response {
  const { http, code, message } = ERRORS[name];
  return c.json(
    { success: false, status_code: code, status_message: message },
    http,
  );
}
