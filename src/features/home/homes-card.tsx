import { BuildingApartmentIcon } from 'phosphor-react-native/src/icons/BuildingApartment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DistrictSummary } from '@/domain/dataset';
import { RESIDENTIAL_HELP_TYPES } from '@/domain/help-type';
import { getProviderListRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function HomesCard({ district }: { district: DistrictSummary }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const { openRoute } = useScreenNavigation();
  const listedTypes = RESIDENTIAL_HELP_TYPES.filter((helpType) => district.providerCounts[helpType] > 0);
  const countLines = listedTypes.map((helpType) =>
    t(`home.homes.${helpType}`, { count: district.providerCounts[helpType] }),
  );
  const lines = countLines.length > 0 ? countLines : [t('home.homes.none')];

  return (
    <Card tone="residential">
      <Touchable
        label={[t('home.homes.title'), ...lines, t('home.homes.action')].join(', ')}
        onPress={() => openRoute(getProviderListRoute(listedTypes[0] ?? 'senior_home'))}
        style={styles.card}
      >
        <View style={styles.texts}>
          <Text variant="heading">{t('home.homes.title')}</Text>
          {lines.map((line) => (
            <Text key={line} variant="secondary" color="textMuted">
              {line}
            </Text>
          ))}
          <Text variant="bodyStrong" color="tintResidential" style={styles.action}>
            {t('home.homes.action')}
          </Text>
        </View>
        {!isStacked && (
          <Icon glyph={BuildingApartmentIcon} color="tintResidential" size={72} weight="duotone" />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  action: { paddingTop: 6 },
});
