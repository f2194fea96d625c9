import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import type { ResolvedItem } from '../resolved-item';
import type { Attribute } from './attributes';
import { COLUMN_GAP, TABLE_PADDING } from './column-layout';
import { ColumnMarker } from './column-marker';

type AttributeRowProps = {
  attribute: Attribute;
  items: ResolvedItem[];
  /** If false, each value takes the full width, below its provider's name. */
  hasColumns: boolean;
};

export function AttributeRow({ attribute, items, hasColumns }: AttributeRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="label">
        {attribute.label}
      </Text>
      <View style={[styles.cells, hasColumns && styles.columns]}>
        {items.map(({ provider }, index) => {
          const value = attribute.values[index];
          const text = value ?? t('saved.comparison.missingValue');
          return (
            <View
              key={provider.id}
              accessible
              role="group"
              aria-label={`${provider.name}: ${text}`}
              style={hasColumns && styles.flexible}
            >
              {hasColumns && index > 0 && <View style={styles.columnDivider} />}
              {!hasColumns && (
                <View style={styles.provider}>
                  <ColumnMarker index={index} />
                  <Text variant="caption" color="textMuted" style={styles.flexible}>
                    {provider.name}
                  </Text>
                </View>
              )}
              <Text variant="secondary" color={value ? 'text' : 'textMuted'}>
                {text}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, padding: TABLE_PADDING },
  cells: { gap: COLUMN_GAP },
  columns: { flexDirection: 'row' },
  flexible: { flex: 1 },
  provider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: 2 },
  columnDivider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -COLUMN_GAP / 2,
    width: 1,
    backgroundColor: colors.divider,
  },
}));
