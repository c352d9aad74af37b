import type { ReactElement } from 'react';
import { TrailerPlayer } from '../../components/movie/TrailerPlayer';
import { Screen } from '../../components/ui/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function TrailerScreen({ route }: ScreenProps<'Trailer'>): ReactElement {
  const { trailer } = route.params;
  return (
    <Screen title={trailer.name}>
      <TrailerPlayer videoKey={trailer.videoKey} />
    </Screen>
  );
}
