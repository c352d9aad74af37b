import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MovieSummary } from '../../../contract/movie';
import { useMarkWatched } from '../../hooks/library/useMarkWatched';
import { useUndoableRemoval } from '../../hooks/library/useRemoval';
import { useEntry } from '../../hooks/library/useShelf';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { MovieLabel } from '../ui/domain/MovieLabel';
import { Button } from '../ui/primitives/Button';
import { Sheet, type SheetControl } from '../ui/primitives/Sheet';
import { SheetRows } from '../ui/primitives/SheetRows';
import { ToggleRow } from '../ui/primitives/ToggleRow';
import { ScorePicker } from './ScorePicker';

interface RatingSheetProps extends SheetControl {
  movie: MovieSummary;
}

function RatingForm({
  movie,
  onClose,
}: Omit<RatingSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const markWatched = useMarkWatched();
  const remove = useUndoableRemoval();
  const current = useEntry('ratings', movie.id)?.entry;
  const isWatched = useEntry('watched', movie.id) !== undefined;
  const [chosenScore, setChosenScore] = useState<number>();
  const [alsoWatched, setAlsoWatched] = useState(true);
  const [justWatched, setJustWatched] = useState(false);
  const score = chosenScore ?? current?.score;

  function save(newScore: number): void {
    // Trakt takes a rating only for a film that has a play.
    if (!isWatched && alsoWatched) {
      markWatched(movie, justWatched ? 'now' : 'unknown');
    }
    library.rate(movie, newScore);
    onClose();
  }

  return (
    <>
      <MovieLabel
        movie={movie}
        detail={current && t('rating.current', { score: current.score })}
      />
      <ScorePicker score={score} onChange={setChosenScore} />
      {!isWatched && (
        <SheetRows>
          <ToggleRow
            role="checkbox"
            title={t('rating.alsoWatched')}
            detail={t('rating.alsoWatchedWhy')}
            isOn={alsoWatched}
            onChange={setAlsoWatched}
          />
          {alsoWatched && (
            <ToggleRow
              role="checkbox"
              title={t('rating.justWatched')}
              detail={t('rating.justWatchedWhy')}
              isOn={justWatched}
              onChange={setJustWatched}
            />
          )}
        </SheetRows>
      )}
      <View style={styles.buttons}>
        {current && (
          <Button
            mode="outlined"
            style={styles.button}
            onPress={() => {
              remove(current);
              onClose();
            }}
          >
            {t('common.remove')}
          </Button>
        )}
        <Button
          mode="contained"
          style={styles.button}
          disabled={!score}
          onPress={() => score && save(score)}
        >
          {t('common.save')}
        </Button>
      </View>
    </>
  );
}

export function RatingSheet({
  movie,
  isOpen,
  onClose,
}: RatingSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('rating.sheetTitle')} isOpen={isOpen} onClose={onClose}>
      <RatingForm key={movie.id} movie={movie} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
