import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProviderCard } from '@/components/provider-card';
import { Heading } from '@/ui/heading';
import { SectionHeader } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import type { ListItem } from './list-items';

export function renderListItem(item: ListItem): ReactNode {
  switch (item.kind) {
    case 'provider':
      return <ProviderCard listing={item.listing} districtId={item.district.id} />;
    case 'district_heading':
      return <SectionHeader variant="label" title={item.districtName} />;
    case 'unconfirmed_heading':
      return <UnconfirmedHeading />;
  }
}

function UnconfirmedHeading(): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Heading>{t('directory.unconfirmed.title')}</Heading>
      <Text variant="secondary" color="textMuted">
        {t('directory.unconfirmed.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
