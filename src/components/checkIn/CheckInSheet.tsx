import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  checkInRequestSchema,
  MAX_CHECK_IN_MESSAGE_LENGTH,
} from '../../../contract/checkIn';
import { failureOf, hasReason } from '../../../contract/failure';
import type { MovieSummary } from '../../../contract/movie';
import { useStartCheckIn } from '../../hooks/checkIn/useCheckIn';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MovieLabel } from '../ui/domain/MovieLabel';
import { Button } from '../ui/primitives/Button';
import { Caption } from '../ui/primitives/Caption';
import { Sheet, type SheetControl } from '../ui/primitives/Sheet';
import { TextField } from '../ui/primitives/TextField';

interface CheckInSheetProps extends SheetControl {
  movie: MovieSummary;
}

/** The message outlasts a closing of the sheet, so a stray tap loses no text. */
export function CheckInSheet({
  movie,
  isOpen,
  onClose,
}: CheckInSheetProps): ReactElement {
  const { t } = useTranslation();
  const describe = useFailureText();
  const isOnline = useIsOnline();
  const checkIn = useStartCheckIn();
  const [message, setMessage] = useState('');
  const request = { movieId: movie.id, message };
  const isTooLong = !checkInRequestSchema.safeParse(request).success;
  const replacesCurrent = hasReason(checkIn.error, 'checkInConflict');
  const limit = MAX_CHECK_IN_MESSAGE_LENGTH;

  function close(): void {
    checkIn.reset();
    onClose();
  }

  return (
    <Sheet title={t('checkIn.title')} isOpen={isOpen} onClose={close}>
      <MovieLabel movie={movie} />
      <TextField
        multiline
        label={t('checkIn.message')}
        value={message}
        onChangeText={setMessage}
        limit={limit}
        error={isTooLong ? t('common.tooLong', { limit }) : undefined}
      />
      {checkIn.error && (
        <Caption isError>{describe(failureOf(checkIn.error))}</Caption>
      )}
      {!isOnline && <Caption>{t('common.needsConnection')}</Caption>}
      <Button
        mode="contained"
        // Its longer label must fit on the one line that Paper gives it.
        maxFontSizeMultiplier={1.3}
        loading={checkIn.isPending}
        disabled={!isOnline || isTooLong || checkIn.isPending}
        onPress={() =>
          checkIn.mutate({ ...request, replacesCurrent }, { onSuccess: close })
        }
      >
        {t(replacesCurrent ? 'checkIn.replace' : 'checkIn.confirm')}
      </Button>
    </Sheet>
  );
}
