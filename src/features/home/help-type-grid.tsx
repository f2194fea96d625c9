import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DistrictSummary } from '@/domain/dataset';
import { SERVICE_HELP_TYPES } from '@/domain/help-type';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { HelpTypeTile } from './help-type-tile';

export function HelpTypeGrid({ district }: { district: DistrictSummary }): ReactNode {
  const columnCount = useColumnCount();
  const rows = Array.from({ length: Math.ceil(SERVICE_HELP_TYPES.length / columnCount) }, (_, rowIndex) =>
    SERVICE_HELP_TYPES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return rows.map((helpTypes) => (
    <View key={helpTypes[0]} style={styles.row}>
      {helpTypes.map((helpType) => (
        <HelpTypeTile
          key={helpType}
          helpType={helpType}
          district={district}
          isFullWidth={helpTypes.length === 1}
        />
      ))}
    </View>
  ));
}

function useColumnCount(): number {
  const { isStacked, isTablet } = useTheme();
  if (isStacked) return 1;
  return isTablet ? 3 : 2;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
});
