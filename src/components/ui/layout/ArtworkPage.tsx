import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Appbar, Text } from 'react-native-paper';
import { type Colors, ON_ARTWORK, spacing, useStyles } from '../../../theme';

/** How far the page scrolls before its artwork and title have left the top. */
const ARTWORK_HEIGHT = 150;

/** A page that starts with artwork. Its top bar appears once that has scrolled away. */
export function ArtworkPage({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  const [isOverArtwork, setIsOverArtwork] = useState(true);

  return (
    <View style={styles.page}>
      <View style={[styles.bar, !isOverArtwork && styles.solidBar]}>
        <Appbar.BackAction
          accessibilityLabel={t('common.back')}
          color={isOverArtwork ? ON_ARTWORK.text : undefined}
          style={isOverArtwork && styles.backOverArtwork}
          onPress={navigation.goBack}
        />
        {!isOverArtwork && (
          <Text variant="titleLarge" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      <ScrollView
        onScroll={event =>
          setIsOverArtwork(event.nativeEvent.contentOffset.y < ARTWORK_HEIGHT)
        }
        scrollEventThrottle={32}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    page: { flex: 1 },
    bar: {
      position: 'absolute',
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      height: 64,
      paddingHorizontal: spacing.xs,
    },
    solidBar: { width: '100%', backgroundColor: colors.elevation.level2 },
    backOverArtwork: { backgroundColor: ON_ARTWORK.scrim },
    title: { flex: 1 },
    content: { gap: spacing.lg, paddingBottom: spacing.xl },
  });
