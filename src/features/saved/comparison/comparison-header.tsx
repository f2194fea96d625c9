import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getProviderParams, getProviderRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { ResolvedItem } from '../resolved-item';
import { COLUMN_GAP, TABLE_PADDING } from './column-layout';
import { ColumnMarker } from './column-marker';

// Above columns the header is sticky, so it must leave room for the rows.
const MAX_STICKY_LINE_COUNT = 4;

type ComparisonHeaderProps = { items: ResolvedItem[]; hasColumns: boolean };

export function ComparisonHeader({ items, hasColumns }: ComparisonHeaderProps): ReactNode {
  const { isNarrow } = useTheme();
  const { openRoute } = useScreenNavigation();

  return (
    <Card style={[styles.card, hasColumns && styles.columns]}>
      {items.map((item, index) => (
        <Touchable
          key={item.providerId}
          label={`${item.provider.name}, ${item.provider.town}`}
          onPress={() => openRoute(getProviderRoute(getProviderParams(item.provider)))}
          style={hasColumns || isNarrow ? styles.column : styles.row}
        >
          <ColumnMarker index={index} />
          <Text
            variant={hasColumns ? 'captionStrong' : 'secondaryStrong'}
            color="primary"
            numberOfLines={hasColumns ? MAX_STICKY_LINE_COUNT : undefined}
            style={styles.name}
          >
            {item.provider.name}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: COLUMN_GAP, padding: TABLE_PADDING },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
