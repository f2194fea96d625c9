import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Provider } from '@/domain/provider';
import { useDependencies } from '@/hooks/use-dependencies';
import { formatDate } from '@/i18n/format-date';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

export function SourceCredit({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { country } = useDependencies().dataset.directories[provider.countryCode];
  const { officialType, registryId } = provider;
  const source = country.sources.find(({ id }) => id === provider.sourceId);

  const lines = [
    officialType && t('provider.officialType', { officialType }),
    registryId && t('provider.registryId', { registryId }),
    t('provider.updatedAt', { date: formatDate(provider.updatedAt) }),
    source &&
      t('provider.source', {
        credit: [source.title, source.publisher, source.licence].filter(Boolean).join(', '),
      }),
  ].filter(Boolean);

  return (
    <View style={styles.credit}>
      {lines.map((line) => (
        <Text key={line} selectable variant="secondary" color="textMuted">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { gap: 2, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
