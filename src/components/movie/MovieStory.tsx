import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Movie } from '../../../contract/movie';
import { spacing } from '../../theme';
import { Heading } from '../ui/layout/Heading';
import { Caption } from '../ui/primitives/Caption';

export function MovieStory({ movie }: { movie: Movie }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading title={t('movie.synopsis')} />
      <View style={styles.story}>
        <Text variant="bodyLarge">
          {movie.synopsis ?? t('movie.noSynopsis')}
        </Text>
        {movie.directors.length > 0 && (
          <Caption>
            {t('movie.directedBy', { names: movie.directors.join(', ') })}
          </Caption>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  story: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
