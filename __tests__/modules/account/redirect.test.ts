import { readRedirect } from '../../../src/modules/account/redirect';

const OURS = 'https://reeltally.example/link';

test.each([
  [
    `${OURS}?code=a%2Bb&state=ff#_`,
    { outcome: 'granted', grant: { code: 'a+b', state: 'ff' } },
  ],
  [`${OURS}?error=access_denied&state=ff`, { outcome: 'denied' }],
  [`${OURS}?error=server_error`, { outcome: 'failed' }],
  [`${OURS}-elsewhere?code=a&state=ff`, null],
  [`https://auth.example/?next=${OURS}?code=a&state=ff`, null],
])('%s reads as %j', (url, redirect) => {
  expect(readRedirect(url, OURS)).toEqual(redirect);
});
