import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, layout } from '@/src/components/layout';
import { TableCell } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { space } from '@/src/theme';

/** The room that a row's chevron takes. */
export const CHEVRON_WIDTH = 28;

interface Props {
  before?: ReactNode;
  title: string;
  columns: [label: string, width: number][];
  /** The width of what a row has after its last cell. */
  trailing: number;
}

/** Column labels that line up with the cells of the rows below. */
export function TableHead({ before, title, columns, trailing }: Props) {
  return (
    <Inline gap="none" style={[styles.head, { marginRight: trailing }]}>
      {before}
      <Inline grow gap="md" style={styles.cells}>
        <Text variant="label" style={layout.grow}>
          {title}
        </Text>
        {columns.map(([label, width]) => (
          <TableCell key={label} head width={width}>
            {label}
          </TableCell>
        ))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: 1 }, cells: { paddingHorizontal: space.md } });
