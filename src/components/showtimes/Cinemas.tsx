import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf, hasReason } from '../../../contract/failure';
import {
  type ShowtimesSearch,
  useShowtimes,
} from '../../hooks/showtimes/useShowtimes';
import { useFailureText } from '../../hooks/useFailureText';
import { FailureMessage } from '../ui/domain/FailureMessage';
import { Message } from '../ui/primitives/Message';
import { Spinner } from '../ui/primitives/Spinner';
import { CinemaCard } from './CinemaCard';

export function Cinemas(search: ShowtimesSearch): ReactElement {
  const { t } = useTranslation();
  const describe = useFailureText();
  const { data: cinemas, error, refetch } = useShowtimes(search);

  if (hasReason(error, 'unknownCity', 'countryNotServed')) {
    return (
      <Message
        icon="map-marker-question-outline"
        title={describe(failureOf(error))}
      />
    );
  }
  if (!cinemas) {
    return error ? (
      <FailureMessage error={error} onRetry={refetch} />
    ) : (
      <Spinner />
    );
  }
  if (cinemas.length === 0) {
    return (
      <Message
        icon="ticket-outline"
        title={t('showtimes.none')}
        text={t('showtimes.noneText')}
      />
    );
  }
  return (
    <>
      {cinemas.map(cinema => (
        <CinemaCard key={cinema.id} cinema={cinema} />
      ))}
    </>
  );
}
