import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Carousel } from 'react-native-reanimated-carousel';
import type { CastMember } from '../../../contract/movie';
import { type Colors, radius, spacing, useStyles } from '../../theme';
import { Heading } from '../ui/layout/Heading';
import { Caption } from '../ui/primitives/Caption';

const CARD_WIDTH = 104;
const PHOTO_SIZE = 72;
const TEXT_HEIGHT = 72;

function initialsOf(name: string): string {
  const initials = name.split(' ').map(word => [...word][0]);
  return initials.slice(0, 2).join('');
}

function spokenName({ name, character }: CastMember): string {
  return character ? `${name}, ${character}` : name;
}

function CastCard({ name, character, photoUrl }: CastMember): ReactElement {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.card}>
      <View style={styles.photo}>
        <Text
          variant="titleLarge"
          maxFontSizeMultiplier={1}
          style={styles.initials}
        >
          {initialsOf(name)}
        </Text>
        {photoUrl && (
          <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <Text variant="labelMedium" numberOfLines={2} style={styles.centred}>
        {name}
      </Text>
      <Caption variant="bodySmall" numberOfLines={2} style={styles.centred}>
        {character}
      </Caption>
    </View>
  );
}

export function CastCarousel({
  cast,
}: {
  cast: CastMember[];
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  const { fontScale } = useWindowDimensions();
  if (cast.length === 0) {
    return null;
  }
  return (
    <>
      <Heading title={t('movie.cast')} />
      {/* The carousel hides all but one card from screen readers. */}
      <View accessible aria-label={cast.map(spokenName).join('. ')}>
        <Carousel
          data={cast}
          renderItem={({ item }) => <CastCard {...item} />}
          itemSize={CARD_WIDTH * fontScale}
          loop={false}
          overscrollEnabled={false}
          snapMode="none"
          // Leaves vertical drags to the page.
          onConfigurePanGesture={pan => pan.activeOffsetX([-10, 10])}
          style={[
            styles.carousel,
            { height: PHOTO_SIZE + TEXT_HEIGHT * fontScale },
          ]}
        />
      </View>
    </>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    carousel: { width: '100%' },
    card: { alignItems: 'center', paddingHorizontal: spacing.xs },
    photo: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      marginBottom: spacing.sm,
      borderRadius: radius.round,
      backgroundColor: colors.secondaryContainer,
    },
    initials: { color: colors.onSecondaryContainer },
    centred: { textAlign: 'center' },
  });
