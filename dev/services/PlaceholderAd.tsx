import type { ReactElement } from 'react';
import { Banner } from '../../src/components/ui/layout/Banner';
import type { AdBannerProps } from '../../src/services/views';

export function PlaceholderAd({ onUpgrade }: AdBannerProps): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon="advertisements"
      title="Sample ad"
      action={{ label: 'Remove ads', onPress: onUpgrade }}
    />
  );
}
