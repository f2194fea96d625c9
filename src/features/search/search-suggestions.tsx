import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Chip } from '@/ui/chip';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** The next steps before typing, and after a query that finds nothing. */
export function SearchSuggestions({ onSelectQuery }: { onSelectQuery: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const examples = Object.values(t('search.examples', { returnObjects: true }));

  function selectQuery(query: string): void {
    Keyboard.dismiss();
    onSelectQuery(query);
  }

  return (
    <>
      <Section variant="label" title={t('search.examplesTitle')}>
        <View style={styles.chips}>
          {examples.map((query) => (
            <Chip key={query} label={query} onPress={() => selectQuery(query)} />
          ))}
        </View>
      </Section>
      <Section variant="label" title={t('search.shortcutsTitle')}>
        <RowGroup>
          <LinkRow
            leading={<IconBadge icon={LifebuoyIcon} tone="carer" />}
            title={t('helplines.title')}
            subtitle={t('search.helplinesHint')}
            onPress={() => openRoute(ROUTES.helplines)}
          />
          <LinkRow
            leading={<IconBadge icon={CompassIcon} tone="primary" />}
            title={t('selfTest.title')}
            subtitle={t('home.quickLinks.selfTest')}
            onPress={() => openRoute(ROUTES.selfTest)}
          />
        </RowGroup>
      </Section>
      <Text variant="secondary" color="textMuted" align="center">
        {t('search.privacy')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
