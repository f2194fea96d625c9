import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CostSplit } from '@/domain/calculators/home-cost';
import { useSettings } from '@/hooks/use-user-data';
import type { ColorName } from '@/ui/colors';
import { RowGroup } from '@/ui/row-group';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { BreakdownRow } from '../breakdown';
import { formatCents } from '../format-estimate';

const PARTS = ['payment', 'remainingIncome', 'uncoveredAmount'] as const;
type Part = (typeof PARTS)[number];

const PART_COLORS: Record<Part, ColorName> = {
  payment: 'primary',
  remainingIncome: 'inputBorder',
  uncoveredAmount: 'saved',
};

/** The bar chart, with rows as its legend. `children` are further rows. */
export function CostSplitCard({ split, children }: { split: CostSplit; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();
  const priceLabel = t('calculators.homeCost.chartPrice', { amount: formatCents(split.price, countryCode) });
  const incomeLabel = t('calculators.homeCost.chartIncome', {
    amount: formatCents(split.income, countryCode),
  });

  return (
    <RowGroup>
      <View accessible role="img" aria-label={`${priceLabel}, ${incomeLabel}`} style={styles.chart}>
        <ChartBar label={priceLabel} split={split} parts={['payment', 'uncoveredAmount']} />
        <ChartBar label={incomeLabel} split={split} parts={['payment', 'remainingIncome']} />
      </View>
      {PARTS.map((part) => (
        <BreakdownRow
          key={part}
          legendColor={PART_COLORS[part]}
          label={t(`calculators.homeCost.parts.${part}`)}
          value={formatCents(split[part], countryCode)}
        />
      ))}
      {children}
    </RowGroup>
  );
}

function ChartBar({ label, split, parts }: { label: string; split: CostSplit; parts: Part[] }): ReactNode {
  const { colors } = useTheme();
  const fullWidthAmount = Math.max(split.price, split.income);

  return (
    <View style={styles.bar}>
      <Text variant="secondaryStrong">{label}</Text>
      <View style={styles.segments}>
        {parts
          .filter((part) => split[part] > 0)
          .map((part) => (
            <View
              key={part}
              style={[
                styles.segment,
                {
                  width: `${(100 * split[part]) / fullWidthAmount}%`,
                  borderColor: colors.surface,
                  backgroundColor: colors[PART_COLORS[part]],
                },
              ]}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md, padding: SPACING.lg },
  bar: { gap: SPACING.xs },
  segments: { flexDirection: 'row', height: 28 },
  segment: { minWidth: SPACING.xs, borderWidth: 1, borderRadius: 6 },
});
