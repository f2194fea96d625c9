import { BedIcon } from 'phosphor-react-native/src/icons/Bed';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { District } from '@/domain/district';
import { isResidentialHelpType } from '@/domain/help-type';
import type { Provider } from '@/domain/provider';
import { useDependencies } from '@/hooks/use-dependencies';
import {
  formatAgeGroups,
  formatCapacity,
  formatServiceForms,
  formatTargetGroups,
} from '@/i18n/format-provider';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';

import { DetailRow } from './detail-row';
import { HomeFacts } from './home-facts';

export function ServiceDetails({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { districts } = useDependencies().dataset.directories[provider.countryCode];
  const isHome = provider.types.some(isResidentialHelpType);
  const waitingNote = provider.waitingNote ?? (isHome ? t('provider.defaultWaitingNote') : null);
  const targetGroups = formatTargetGroups(t, provider);
  const ageGroups = formatAgeGroups(t, provider);

  const serviceRows = [
    { icon: HouseLineIcon, label: t('provider.fields.serviceForm'), value: formatServiceForms(t, provider) },
    { icon: BedIcon, label: t('provider.fields.capacity'), value: formatCapacity(t, provider) },
    { icon: UsersIcon, label: t('provider.fields.targetGroup'), value: targetGroups },
  ];
  const rows = [
    ...(isHome ? [] : serviceRows),
    {
      icon: UserIcon,
      label: t('provider.fields.ageGroup'),
      value: ageGroups === targetGroups ? null : ageGroups,
    },
    {
      icon: MapTrifoldIcon,
      label: t('provider.fields.districts'),
      value: formatDistrictNames(provider, districts),
    },
  ];

  return (
    <>
      {isHome && <HomeFacts provider={provider} />}
      {rows.some((row) => row.value !== null) && (
        <RowGroup>
          {rows.map(
            ({ value, ...row }) => value !== null && <DetailRow key={row.label} value={value} {...row} />,
          )}
        </RowGroup>
      )}
      {waitingNote && <Notice tone="residential" icon={HourglassMediumIcon} message={waitingNote} />}
    </>
  );
}

function formatDistrictNames({ districtIds }: Provider, districts: District[]): string | null {
  if (districtIds.length < 2) return null;

  const servedDistricts = districts.filter((district) => districtIds.includes(district.id));
  return servedDistricts.map((district) => district.name).join(', ');
}
