import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { MovieSummary } from '../../../../contract/movie';
import { useTitleDate } from '../../../hooks/catalogue/useTitleDate';
import { radius, spacing } from '../../../theme';
import { Caption } from '../primitives/Caption';
import { Artwork } from './Artwork';

export interface MovieLabelProps {
  movie: MovieSummary;
  detail?: string;
}

/** A small poster beside a movie's title, and its year or release date. */
export function MovieLabel({ movie, detail }: MovieLabelProps): ReactElement {
  const facts = [useTitleDate(movie) ?? movie.year, detail].filter(Boolean);
  return (
    <View style={styles.label}>
      <Artwork shape="poster" url={movie.posterUrl} style={styles.poster} />
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={2}>
          {movie.title}
        </Text>
        {facts.length > 0 && <Caption>{facts.join(' · ')}</Caption>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  poster: { width: 52, borderRadius: radius.sm },
  text: { flex: 1 },
});
