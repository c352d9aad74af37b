import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { ReleaseKind } from '../../../contract/releases';
import type { FilmRelease } from '../../modules/reminders/upcoming';
import {
  type Colors,
  type IconName,
  radius,
  spacing,
  useStyles,
} from '../../theme';
import { MovieRow } from '../ui/domain/MovieRow';

const KIND_ICONS: Record<ReleaseKind, IconName> = {
  cinema: 'ticket-outline',
  digital: 'television-play',
  disc: 'disc',
  general: 'earth',
};

interface ReleaseRowProps {
  release: FilmRelease;
  detail?: string;
}

export function ReleaseRow({ release, detail }: ReleaseRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  // The film's own date would contradict that of the release being announced.
  const undated = { ...release.movie, year: null, releaseDate: null };
  return (
    <MovieRow movie={undated} detail={detail}>
      <View style={styles.kind}>
        <Icon source={KIND_ICONS[release.kind]} size={16} />
        <Text variant="labelMedium">{t(`thisWeek.kinds.${release.kind}`)}</Text>
      </View>
    </MovieRow>
  );
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    kind: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginRight: spacing.sm,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radius.sm,
      backgroundColor: colors.secondaryContainer,
    },
  });
