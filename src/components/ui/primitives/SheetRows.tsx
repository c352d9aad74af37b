import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';

/** Lets rows, which bring their own padding, reach a sheet's edges. */
export function SheetRows({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
