import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { FailureError } from '../../../contract/failure';
import { readRedirect } from '../../modules/account/redirect';
import { isWebAddress } from '../../utils/isWebAddress';
import { useRuntime } from '../useRuntime';

interface LinkFlow {
  /** Set while Trakt's sign-in page should be on screen. */
  signInUrl: string | undefined;
  error: Error | null;
  mayOpen(url: string): boolean;
  onPageError(): void;
  restart(): void;
}

/** OAuth with Trakt. `onDone` follows both a link and a refusal by the user. */
export function useLinkFlow(onDone: () => void): LinkFlow {
  const { api, account } = useRuntime();
  const [pageError, setPageError] = useState<Error | null>(null);
  const attempt = useMutation({
    mutationFn: () => api.call('beginLink', null),
  });
  const linking = useMutation({ mutationFn: account.link });

  const begin = attempt.mutate;
  useEffect(() => begin(), [begin]);

  function mayOpen(url: string): boolean {
    const redirect =
      attempt.data && readRedirect(url, attempt.data.redirectUri);
    if (!redirect) {
      return isWebAddress(url);
    }
    if (redirect.outcome === 'granted') {
      linking.mutate(redirect.grant, { onSuccess: () => onDone() });
    } else if (redirect.outcome === 'denied') {
      onDone();
    } else {
      setPageError(new FailureError('linkAttemptInvalid'));
    }
    return false;
  }

  return {
    signInUrl: linking.isIdle ? attempt.data?.signInUrl : undefined,
    error: attempt.error ?? linking.error ?? pageError,
    mayOpen,
    onPageError: () => setPageError(new FailureError('upstreamUnavailable')),
    restart() {
      setPageError(null);
      linking.reset();
      begin();
    },
  };
}
