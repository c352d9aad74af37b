import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TouchableOpacity,
  View,
  type ViewStyle,
} from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { MovieSummary } from '../../../../contract/movie';
import { useTitleDate } from '../../../hooks/catalogue/useTitleDate';
import { useFormats } from '../../../hooks/settings/useLocale';
import { BRAND_AMBER, ON_ARTWORK, radius, spacing } from '../../../theme';
import { Caption } from '../primitives/Caption';
import { Artwork } from './Artwork';

interface MovieCardProps {
  movie: MovieSummary;
  style: StyleProp<ViewStyle>;
}

/** A poster with its title and score, which opens the movie. */
export function MovieCard({ movie, style }: MovieCardProps): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const date = useTitleDate(movie);
  const score = movie.score === null ? null : formats.oneDecimal(movie.score);

  return (
    <TouchableOpacity
      accessibilityRole="button"
      aria-label={[movie.title, date, score].filter(Boolean).join(', ')}
      activeOpacity={0.7}
      onPress={() => navigation.navigate('Movie', { movie })}
      style={style}
    >
      <Artwork shape="poster" url={movie.posterUrl}>
        {score && (
          <View style={styles.score}>
            <Icon source="star" size={13} color={BRAND_AMBER} />
            <Text variant="labelMedium" style={styles.scoreText}>
              {score}
            </Text>
          </View>
        )}
      </Artwork>
      <Text variant="labelLarge" numberOfLines={2} style={styles.title}>
        {movie.title}
      </Text>
      {date && <Caption variant="bodySmall">{date}</Caption>}
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  score: {
    position: 'absolute',
    top: 6,
    left: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radius.sm,
    backgroundColor: ON_ARTWORK.scrim,
  },
  scoreText: { color: ON_ARTWORK.text },
  title: { marginTop: spacing.sm },
});
