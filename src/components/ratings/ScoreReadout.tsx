import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { type Colors, useStyles } from '../../theme';

interface ScoreReadoutProps {
  score: number | undefined;
  word: string;
}

/** The chosen score, which gives a small beat each time it changes. */
export function ScoreReadout({ score, word }: ScoreReadoutProps): ReactElement {
  const styles = useStyles(stylesFor);
  const scale = useSharedValue(1);
  const beat = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(1.2, { duration: 70 }),
        withTiming(1, { duration: 140 }),
      ),
    );
  }, [scale, score]);

  return (
    <View style={styles.readout}>
      <Animated.View style={beat}>
        <Text variant="displayMedium" style={styles.score}>
          {score ?? '–'}
        </Text>
      </Animated.View>
      <Text variant="titleMedium">{word}</Text>
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    readout: { alignItems: 'center' },
    score: { color: colors.primary, fontWeight: '700' },
  });
