import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { MAX_CITY_LENGTH } from '../../../contract/showtimes';
import type { PlaceChoice } from '../../hooks/showtimes/usePlace';
import { spacing } from '../../theme';
import { Button } from '../ui/primitives/Button';
import { TextField } from '../ui/primitives/TextField';

export function CityField({ choice }: { choice: PlaceChoice }): ReactElement {
  const { t } = useTranslation();
  const [city, setCity] = useState('');
  const isTooLong = city.trim().length > MAX_CITY_LENGTH;
  const usesDevice = choice.place !== null && !('city' in choice.place);

  function search(): void {
    if (!isTooLong) {
      choice.chooseCity(city);
    }
  }

  function locate(): void {
    setCity('');
    choice.chooseDeviceLocation();
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('showtimes.city')}
        value={city}
        onChangeText={setCity}
        onSubmitEditing={search}
        returnKeyType="search"
        autoCapitalize="words"
        error={
          isTooLong
            ? t('common.tooLong', { limit: MAX_CITY_LENGTH })
            : undefined
        }
        right={
          <TextInput.Icon
            icon="magnify"
            accessibilityLabel={t('showtimes.findCinemas')}
            forceTextInputFocus={false}
            onPress={search}
          />
        }
      />
      <Button
        icon={usesDevice ? 'check' : 'crosshairs-gps'}
        onPress={locate}
        style={styles.locate}
      >
        {t(usesDevice ? 'showtimes.usingLocation' : 'showtimes.useLocation')}
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  locate: { alignSelf: 'flex-start' },
});
