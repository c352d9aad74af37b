import type { LinkGrant } from '../../../contract/account';

export type Redirect =
  { outcome: 'granted'; grant: LinkGrant } | { outcome: 'denied' | 'failed' };

/** Reads Trakt's answer from an address. Null if it is not our redirect. */
export function readRedirect(
  url: string,
  redirectUri: string,
): Redirect | null {
  const [address, query = ''] = url.split(/[?#]/);
  if (address !== redirectUri) {
    return null;
  }
  const parameters = new URLSearchParams(query);
  const code = parameters.get('code');
  const state = parameters.get('state');
  if (code && state) {
    return { outcome: 'granted', grant: { code, state } };
  }
  return {
    outcome: parameters.get('error') === 'access_denied' ? 'denied' : 'failed',
  };
}
