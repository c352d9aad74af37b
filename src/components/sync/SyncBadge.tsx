import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { useRetry } from '../../hooks/sync/useRetry';
import type { Shown, SyncState } from '../../modules/library/overlay';
import { radius, TOUCH_TARGET, useColors } from '../../theme';
import { Caption } from '../ui/primitives/Caption';

export function SyncIcon({
  state,
  size,
}: {
  state: SyncState;
  size: number;
}): ReactElement {
  const colors = useColors();
  const looks = {
    pending: { source: 'clock-outline', color: colors.onSurfaceVariant },
    synced: { source: 'cloud-check-outline', color: colors.tertiary },
    failed: { source: 'reload-alert', color: colors.error },
  };
  return <Icon {...looks[state]} size={size} />;
}

interface SyncBadgeProps {
  shown: Shown;
  hasLabel?: boolean;
}

/** Whether an entry has reached Trakt. A failed one is a button that retries it. */
export function SyncBadge({ shown, hasLabel }: SyncBadgeProps): ReactElement {
  const { t } = useTranslation();
  const retry = useRetry();
  const label = t(`sync.states.${shown.syncState}`);
  const content = (
    <>
      <SyncIcon state={shown.syncState} size={20} />
      {hasLabel && <Caption variant="labelSmall">{label}</Caption>}
    </>
  );

  return shown.syncState === 'failed' ? (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label}: ${t('common.retry')}`}
      onPress={() => retry(shown.entry)}
      style={styles.badge}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.badge}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.md,
  },
});
