import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Card } from './card';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

/** A card of rows with dividers between them. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type RowGroupCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a group in a virtualised list, where rows cannot share a parent card. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
  cell: { backgroundColor: colors.surface },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
