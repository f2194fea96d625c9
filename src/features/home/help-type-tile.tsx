import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HelpTypeBadge } from '@/components/help-type-badge';
import type { DistrictSummary } from '@/domain/dataset';
import type { HelpType } from '@/domain/help-type';
import { getProviderListRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type HelpTypeTileProps = { helpType: HelpType; district: DistrictSummary; isFullWidth: boolean };

export function HelpTypeTile({ helpType, district, isFullWidth }: HelpTypeTileProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  const { openRoute } = useScreenNavigation();
  const name = t(`helpTypes.${helpType}.name`);
  const hint = t(`helpTypes.${helpType}.hint`);
  const count = district.providerCounts[helpType];
  const nearbyCount = district.nearbyCounts[helpType];
  const nearbyText = count === 0 && nearbyCount > 0 ? t('home.nearbyCount', { total: nearbyCount }) : null;
  const label = [name, hint, t('common.serviceCount', { count }), nearbyText].filter(Boolean).join(', ');
  const isTextBesideBadge = isFullWidth && !isNarrow;

  const texts = (
    <View style={isTextBesideBadge && styles.flexible}>
      <Text variant={isFullWidth ? 'bodyStrong' : 'label'}>{name}</Text>
      <Text variant="secondary" color="textMuted">
        {hint}
      </Text>
      {nearbyText && (
        <Text variant="secondaryStrong" color="primary">
          {nearbyText}
        </Text>
      )}
    </View>
  );

  return (
    <Card style={styles.flexible}>
      <Touchable label={label} onPress={() => openRoute(getProviderListRoute(helpType))} style={styles.tile}>
        <View style={styles.badgeLine}>
          <HelpTypeBadge helpType={helpType} />
          {isTextBesideBadge && texts}
          <Text variant="heading" color={count === 0 ? 'textMuted' : 'text'} style={styles.count}>
            {count}
          </Text>
        </View>
        {!isTextBesideBadge && texts}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  tile: { flexGrow: 1, gap: 10, paddingVertical: 14, paddingLeft: 14, paddingRight: SPACING.sm },
  badgeLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  count: { paddingRight: SPACING.sm },
});
