import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Movie, MovieSummary } from '../../../contract/movie';
import fade from '../../assets/fade.png';
import { useFormats } from '../../hooks/settings/useLocale';
import { spacing, useColors } from '../../theme';
import { Artwork } from '../ui/domain/Artwork';
import { Caption } from '../ui/primitives/Caption';

/** Draws from the summary at once, and fills in as the details arrive. */
export function MovieHero({
  movie,
}: {
  movie: MovieSummary & Partial<Movie>;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formats = useFormats();
  const facts = [
    movie.releaseDate ? formats.fullDay(movie.releaseDate) : movie.year,
    movie.runtimeMin && t('movie.runtime', { minutes: movie.runtimeMin }),
  ];

  return (
    <View>
      <Artwork
        shape="backdrop"
        url={movie.backdropUrl ?? null}
        style={styles.backdrop}
      >
        <Image
          source={fade}
          tintColor={colors.background}
          resizeMode="stretch"
          style={styles.fade}
        />
      </Artwork>
      <View style={styles.summary}>
        <Artwork shape="poster" url={movie.posterUrl} style={styles.poster} />
        <View style={styles.text}>
          <Text variant="headlineSmall" role="heading" style={styles.title}>
            {movie.title}
          </Text>
          <Caption>{facts.filter(Boolean).join(' · ')}</Caption>
          <Caption>{movie.genres?.join(', ')}</Caption>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { borderRadius: 0 },
  fade: { position: 'absolute', bottom: -1, width: '100%', height: '60%' },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  poster: { width: 100, marginTop: -64 },
  text: { flex: 1, gap: 2 },
  title: { fontWeight: '700' },
});
