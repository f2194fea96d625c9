import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HelpTypeBadge } from '@/components/help-type-badge';
import { isCoverageComplete } from '@/dataset/coverage';
import type { Country } from '@/domain/dataset';
import { HELP_TYPES, type HelpType } from '@/domain/help-type';
import { formatProviderCount } from '@/i18n/format-provider';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Tag, TagList } from '@/ui/tag';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

const COVERAGE_TONES = { complete: 'primary', partial: 'warning', missing: 'neutral' } as const;

export function CoverageSection({ country }: { country: Country }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.dataSources.coverage.title')}>
      <Text variant="secondary" color="textMuted">
        {t('settings.dataSources.coverage.explanation')}
      </Text>
      <RowGroup>
        {HELP_TYPES.map((helpType) => (
          <CoverageRow key={helpType} country={country} helpType={helpType} />
        ))}
      </RowGroup>
    </Section>
  );
}

function CoverageRow({ country, helpType }: { country: Country; helpType: HelpType }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  const coverage = getCoverage(country, helpType);
  const name = t(`helpTypes.${helpType}.name`);
  const countText = formatProviderCount(t, helpType, country.providerCounts[helpType]);
  const coverageText = t(`settings.dataSources.coverage.${coverage}`);

  return (
    <View accessible role="group" aria-label={`${name}, ${countText}, ${coverageText}`} style={styles.row}>
      {!isNarrow && <HelpTypeBadge helpType={helpType} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <TagList>
          <Text variant="secondary" color="textMuted">
            {countText}
          </Text>
          <Tag label={coverageText} tone={COVERAGE_TONES[coverage]} />
        </TagList>
      </View>
    </View>
  );
}

function getCoverage(country: Country, helpType: HelpType): keyof typeof COVERAGE_TONES {
  if (isCoverageComplete(country, helpType)) return 'complete';
  return country.providerCounts[helpType] > 0 ? 'partial' : 'missing';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
