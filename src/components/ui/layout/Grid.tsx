import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chunk } from '../../../../contract/collections';
import { spacing } from '../../../theme';

/** Lays a few children out in equal columns, within the page's margins. */
export function Grid({
  columns,
  children,
}: PropsWithChildren<{ columns: number }>): ReactElement {
  return (
    <View style={styles.grid}>
      {chunk(Children.toArray(children), columns).map((cells, row) => (
        <View key={row} style={styles.row}>
          {cells.map((cell, column) => (
            <View key={column} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
