import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ProviderFilter } from '@/domain/provider-filter';
import { Chip } from '@/ui/chip';
import { SPACING } from '@/ui/tokens';

type FilterChipsProps = {
  availableFilters: ProviderFilter[];
  selectedFilters: ProviderFilter[];
  onChange: (filters: ProviderFilter[]) => void;
};

export function FilterChips({ availableFilters, selectedFilters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  if (availableFilters.length === 0) return null;

  function toggleFilter(filter: ProviderFilter): void {
    const otherFilters = selectedFilters.filter((selectedFilter) => selectedFilter !== filter);
    onChange(selectedFilters.includes(filter) ? otherFilters : [...otherFilters, filter]);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('directory.allFilter')}
        isSelected={selectedFilters.length === 0}
        onPress={() => onChange([])}
      />
      {availableFilters.map((filter) => (
        <Chip
          key={filter}
          label={t(`directory.filters.${filter}`)}
          isSelected={selectedFilters.includes(filter)}
          onPress={() => toggleFilter(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
