import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BUILT_IN_LISTS } from '../../../contract/library';
import type { MovieSummary } from '../../../contract/movie';
import { useAccount } from '../../hooks/account/useAccount';
import { useAccountGate } from '../../hooks/account/useAccountGate';
import { useIsPro } from '../../hooks/pro/usePro';
import { LinkPrompt } from '../account/LinkPrompt';
import { CheckInSheet } from '../checkIn/CheckInSheet';
import { ListPicker } from '../lists/ListPicker';
import { RateButton } from '../ratings/RateButton';
import { RatingSheet } from '../ratings/RatingSheet';
import { Grid } from '../ui/layout/Grid';
import { Sheet } from '../ui/primitives/Sheet';
import { ActionTile } from './ActionTile';
import { ListToggle } from './ListToggle';

type SheetName = 'rating' | 'lists' | 'checkIn';

export function MovieActions({ movie }: { movie: MovieSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { withAccount, prompt } = useAccountGate();
  const [chosenSheet, setChosenSheet] = useState<SheetName | null>(null);
  // Should the link end under an open sheet, nothing could save what it holds.
  const sheet = useAccount() && chosenSheet;
  const open = (name: SheetName): void =>
    withAccount(() => setChosenSheet(name));
  const close = (): void => setChosenSheet(null);

  return (
    <>
      <RateButton movie={movie} onPress={() => open('rating')} />
      <Grid columns={3}>
        {BUILT_IN_LISTS.map(list => (
          <ListToggle
            key={list}
            list={list}
            movie={movie}
            withAccount={withAccount}
          />
        ))}
        <ActionTile
          icon="playlist-plus"
          label={t('lists.addTo')}
          onPress={() => open('lists')}
        />
        <ActionTile
          icon="popcorn"
          label={t('checkIn.title')}
          onPress={() => open('checkIn')}
        />
        <ActionTile
          icon="ticket-outline"
          label={t('showtimes.title')}
          onPress={() =>
            navigation.navigate(isPro ? 'Showtimes' : 'Upgrade', { movie })
          }
        />
      </Grid>

      <LinkPrompt {...prompt} />
      <RatingSheet movie={movie} isOpen={sheet === 'rating'} onClose={close} />
      <Sheet
        title={t('lists.addTo')}
        isOpen={sheet === 'lists'}
        onClose={close}
      >
        <ListPicker movie={movie} onLeave={close} />
      </Sheet>
      <CheckInSheet
        movie={movie}
        isOpen={sheet === 'checkIn'}
        onClose={close}
      />
    </>
  );
}
