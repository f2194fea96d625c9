import { router } from 'expo-router';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { searchLocations } from '@/dataset/location-search';
import { COUNTRY_CODES, getOtherCountryCode } from '@/domain/country';
import { useDependencies } from '@/hooks/use-dependencies';
import { useSettings, useUserDataActions } from '@/hooks/use-user-data';
import { ROUTES } from '@/navigation/routes';
import { useRouteParams } from '@/navigation/use-route-params';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LinkRow } from '@/ui/link-row';
import { Notice } from '@/ui/notice';
import { RowGroupCell } from '@/ui/row-group';
import { ListScreen } from '@/ui/screen/list-screen';
import { ScreenTitle } from '@/ui/screen-title';
import { SearchField } from '@/ui/search-field';
import { SectionHeader } from '@/ui/section';
import { useAnnouncement } from '@/ui/use-announcement';

import { buildMatchItems, buildRegionItems, type PickerItem } from './picker-items';

const ParamsSchema = v.object({ countryCode: v.picklist(COUNTRY_CODES) });

export function DistrictPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { updateSettings } = useUserDataActions();
  const countryCode = useRouteParams(ParamsSchema)?.countryCode ?? settings.countryCode;
  const otherCountryCode = getOtherCountryCode(countryCode);
  const directory = useDependencies().dataset.directories[countryCode];
  const [text, setText] = useState('');
  const query = text.trim();

  const matches = useMemo(
    () => (query === '' ? null : searchLocations(directory, query)),
    [directory, query],
  );
  const items = useMemo(
    () => (matches ? buildMatchItems(t, matches) : buildRegionItems(directory.districts)),
    [t, matches, directory],
  );
  const optionCount = items.filter((item) => item.kind === 'option').length;
  useAnnouncement(matches && t('common.resultCount', { count: optionCount }));

  const renderItem = useCallback(
    (item: PickerItem) => {
      if (item.kind === 'heading') return <SectionHeader variant="label" title={item.title} />;

      const handlePress = (): void => {
        // Committed together, so that leaving the picker changes neither.
        updateSettings({ countryCode, districtId: item.districtId, onboarded: true });
        router.dismissTo(ROUTES.home);
      };
      return (
        <RowGroupCell isFirst={item.isFirst} isLast={item.isLast}>
          <LinkRow title={item.title} subtitle={item.subtitle} onPress={handlePress} />
        </RowGroupCell>
      );
    },
    [countryCode, updateSettings],
  );

  const listHeader = (
    <>
      <ScreenTitle title={t('onboarding.picker.title')} subtitle={t('onboarding.picker.subtitle')} />
      <SearchField label={t('onboarding.picker.filter')} value={text} onChangeText={setText} />
    </>
  );

  const otherCountryButton = (
    <Button
      variant="text"
      label={t(`onboarding.picker.otherCountry.${otherCountryCode}`)}
      onPress={() => router.setParams({ countryCode: otherCountryCode })}
    />
  );

  const listFooter =
    optionCount === 0 ? (
      <EmptyState
        icon={MapTrifoldIcon}
        tone="primary"
        title={t('onboarding.picker.noMatch.title')}
        message={t('onboarding.picker.noMatch.message')}
      >
        <Button variant="tonal" label={t('onboarding.picker.noMatch.action')} onPress={() => setText('')} />
        {otherCountryButton}
      </EmptyState>
    ) : (
      <>
        {matches?.hasMoreMunicipalities && (
          <Notice tone="neutral" message={t('onboarding.picker.moreMunicipalities')} />
        )}
        {otherCountryButton}
      </>
    );

  return (
    <ListScreen
      topBar={{ title: t('onboarding.picker.title') }}
      items={items}
      renderItem={renderItem}
      listHeader={listHeader}
      listFooter={listFooter}
    />
  );
}
