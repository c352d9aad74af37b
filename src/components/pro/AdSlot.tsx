import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useShowsAds } from '../../hooks/pro/usePro';
import { useRuntime } from '../../hooks/useRuntime';

export function AdSlot(): ReactElement | null {
  const navigation = useNavigation();
  const { AdBanner } = useRuntime().services;
  return useShowsAds() ? (
    <AdBanner onUpgrade={() => navigation.navigate('Upgrade', {})} />
  ) : null;
}
