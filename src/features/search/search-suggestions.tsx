import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { HelplinesLink } from '@/components/helplines-link';
import { SelfTestLink } from '@/components/self-test-link';
import { Chip } from '@/ui/chip';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** The next steps before typing, and after a query that finds nothing. */
export function SearchSuggestions({ onSelectQuery }: { onSelectQuery: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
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
          <HelplinesLink />
          <SelfTestLink />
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
