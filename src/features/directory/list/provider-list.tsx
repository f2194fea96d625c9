import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectNearbyArea } from '@/domain/district';
import type { HelpType } from '@/domain/help-type';
import { listAvailableFilters, type ProviderFilter } from '@/domain/provider-filter';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/screen/list-screen';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import { FilterChips } from './filter-chips';
import { ListAlternatives } from './list-alternatives';
import { buildListItems, loadProviderItems } from './list-items';
import { renderListItem } from './render-list-item';
import type { ListLocation } from './use-list-location';

type ProviderListProps = {
  title: string;
  helpType: HelpType;
  location: ListLocation;
  /** The screen's own header, above the filters. */
  children: ReactNode;
};

export function ProviderList({ title, helpType, location, children }: ProviderListProps): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  const { directory, district, isNearby } = location;
  const [query, setQuery] = useState('');
  const [selectedFilters, setSelectedFilters] = useState<ProviderFilter[]>([]);

  const providerItems = useMemo(() => {
    const districts = isNearby
      ? selectNearbyArea(district, directory.districts, helpType).districts
      : [district];
    return loadProviderItems(directory, districts, helpType);
  }, [directory, district, isNearby, helpType]);
  const availableFilters = useMemo(
    () => listAvailableFilters(providerItems.map(({ listing }) => listing.provider)),
    [providerItems],
  );
  // After a change of segment, a selected filter can be left without a chip.
  const filters = useMemo(
    () => selectedFilters.filter((filter) => availableFilters.includes(filter)),
    [selectedFilters, availableFilters],
  );
  const items = useMemo(
    () => buildListItems(providerItems, { query, filters, hasDistrictHeadings: isNearby }),
    [providerItems, query, filters, isNearby],
  );

  const hasProviders = providerItems.length > 0;
  const matchCount = items.filter((item) => item.kind === 'provider').length;
  useAnnouncement(query !== '' || filters.length > 0 ? t('common.resultCount', { count: matchCount }) : null);

  function clearFilters(): void {
    setQuery('');
    setSelectedFilters([]);
  }

  // With the largest text it follows the rows, so that it does not push them off the first screen.
  const description = <Text color="textMuted">{t(`helpTypes.${helpType}.description`)}</Text>;

  const listHeader = (
    <View style={styles.header}>
      {children}
      {!isNarrow && description}
      {hasProviders && <SearchField label={t('directory.filter')} value={query} onChangeText={setQuery} />}
      <FilterChips
        availableFilters={availableFilters}
        selectedFilters={filters}
        onChange={setSelectedFilters}
      />
    </View>
  );

  const listFooter = (
    <>
      {hasProviders && matchCount === 0 && (
        <EmptyState
          icon={MagnifyingGlassIcon}
          tone="primary"
          title={t('directory.noMatch.title')}
          message={t('directory.noMatch.message')}
        >
          <Button variant="tonal" label={t('directory.noMatch.action')} onPress={clearFilters} />
        </EmptyState>
      )}
      <ListAlternatives helpType={helpType} location={location} />
      {isNarrow && description}
    </>
  );

  return (
    <ListScreen
      topBar={{ title }}
      items={items}
      renderItem={renderListItem}
      listHeader={listHeader}
      listFooter={listFooter}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
