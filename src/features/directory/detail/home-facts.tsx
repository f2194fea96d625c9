import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Provider } from '@/domain/provider';
import { formatCapacity, formatTargetGroups } from '@/i18n/format-provider';
import { Card } from '@/ui/card';
import { Columns } from '@/ui/columns';
import { Text } from '@/ui/text';

const MAX_HEADLINE_LENGTH = 12;

/** The two facts by which families first compare residential homes. */
export function HomeFacts({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const capacity = formatCapacity(t, provider);
  const targetGroups = formatTargetGroups(t, provider);
  if (!capacity && !targetGroups) return null;

  return (
    <Columns>
      {capacity && <FactTile label={t('provider.fields.capacity')} value={capacity} />}
      {targetGroups && <FactTile label={t('provider.fields.targetGroup')} value={targetGroups} />}
    </Columns>
  );
}

function FactTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Card accessible hasPadding style={styles.tile}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={value.length > MAX_HEADLINE_LENGTH ? 'secondaryStrong' : 'heading'}>{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2 },
});
