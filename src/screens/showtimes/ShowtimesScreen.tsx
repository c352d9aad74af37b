import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { showtimesCountrySchema } from '../../../contract/locale';
import { addDays } from '../../../contract/time';
import { Cinemas } from '../../components/showtimes/Cinemas';
import { CityField } from '../../components/showtimes/CityField';
import { MovieLabel } from '../../components/ui/domain/MovieLabel';
import { Screen } from '../../components/ui/layout/Screen';
import { ChoiceChips } from '../../components/ui/primitives/ChoiceChips';
import { ChoiceRow } from '../../components/ui/primitives/ChoiceRow';
import { Message } from '../../components/ui/primitives/Message';
import { Spinner } from '../../components/ui/primitives/Spinner';
import { useIsPro } from '../../hooks/pro/usePro';
import {
  useCountries,
  useCountryName,
} from '../../hooks/settings/useCountryName';
import {
  useFormats,
  useLocale,
  useToday,
} from '../../hooks/settings/useLocale';
import { usePlace } from '../../hooks/showtimes/usePlace';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

const DAYS_SHOWN = 7;

export function ShowtimesScreen({
  route,
  navigation,
}: ScreenProps<'Showtimes'>): ReactElement {
  const { t } = useTranslation();
  const { movie } = route.params;
  const isPro = useIsPro();
  const formats = useFormats();
  const today = useToday();
  const choice = usePlace();
  const homeCountry = showtimesCountrySchema
    .catch('US')
    .parse(useLocale().country);
  const [country, setCountry] = useState(homeCountry);
  const [chosenDate, setChosenDate] = useState(today);
  const date = chosenDate < today ? today : chosenDate;

  useEffect(() => {
    if (!isPro) {
      navigation.replace('Upgrade', { movie });
    }
  }, [isPro, movie, navigation]);

  const withoutPlace = choice.isLocating ? (
    <Spinner />
  ) : (
    <Message
      icon="map-marker-outline"
      title={t('showtimes.askCity')}
      text={t('showtimes.askCityText')}
    />
  );

  return (
    <Screen title={t('showtimes.title')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.movie}>
          <MovieLabel movie={movie} />
        </View>
        <ChoiceRow
          icon="earth"
          title={t('showtimes.country')}
          options={useCountries()}
          value={country}
          labelOf={useCountryName()}
          onChange={setCountry}
        />
        <CityField choice={choice} />
        <ChoiceChips
          label={t('showtimes.date')}
          options={Array.from({ length: DAYS_SHOWN }, (_, index) =>
            addDays(today, index),
          )}
          value={date}
          labelOf={day =>
            day === today ? t('showtimes.today') : formats.shortDay(day)
          }
          onChange={setChosenDate}
        />
        {choice.place ? (
          <Cinemas
            movieId={movie.id}
            country={country}
            place={choice.place}
            date={date}
          />
        ) : (
          withoutPlace
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  movie: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
