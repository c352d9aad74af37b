import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { type Colors, spacing, useStyles } from '../../../theme';
import { MovieLabel, type MovieLabelProps } from './MovieLabel';

type MovieRowProps = PropsWithChildren<MovieLabelProps> &
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

/** A line in a list, which opens the movie. Children stand at its end. */
export function MovieRow({
  movie,
  detail,
  children,
  ...actions
}: MovieRowProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.row}>
      <TouchableRipple
        {...actions}
        role="button"
        testID="movie-row"
        onPress={() => navigation.navigate('Movie', { movie })}
        style={styles.movie}
      >
        <MovieLabel movie={movie} detail={detail} />
      </TouchableRipple>
      {children && <View style={styles.end}>{children}</View>}
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', backgroundColor: colors.background },
    movie: {
      flex: 1,
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    end: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingRight: spacing.sm,
    },
  });
