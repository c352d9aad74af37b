import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { spacing } from '../../../theme';

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, ...props }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Searchbar
      {...props}
      placeholder={label}
      aria-label={label}
      searchAccessibilityLabel={t('search.title')}
      clearAccessibilityLabel={t('common.clear')}
      autoCorrect={false}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({ box: { marginHorizontal: spacing.lg } });
