import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_TYPE_APPEARANCE } from '@/components/help-type-badge';
import { HelpTypeRow } from '@/components/help-type-row';
import { HelplinesLink } from '@/components/helplines-link';
import { getRegistryUrl, isCoverageComplete } from '@/dataset/coverage';
import type { CountryCode } from '@/domain/country';
import type { HelpType } from '@/domain/help-type';
import { useDistrict } from '@/hooks/use-district';
import { useExternalActions } from '@/hooks/use-external-actions';
import { EmptyState } from '@/ui/empty-state';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

import { NearbyDistricts } from './nearby-districts';
import type { ListLocation } from './use-list-location';

/** Services that often provide the missing one too, or know who does. */
const RELATED_HELP_TYPES: Partial<Record<HelpType, HelpType>> = {
  home_hospice: 'home_health',
  aid_rental: 'home_care',
  personal_assistance: 'home_care',
  day_centre: 'respite',
};

/** Ends every list: how complete it is, and where else to look. */
export function ListAlternatives({
  helpType,
  location,
}: {
  helpType: HelpType;
  location: ListLocation;
}): ReactNode {
  const { t } = useTranslation();
  const isEmpty = location.providerCounts[helpType] === 0;
  const isComplete = isCoverageComplete(location.directory.country, helpType);
  const emptyKey = isComplete && !location.isNearby ? 'directory.noneRegistered' : 'directory.noneListed';

  return (
    <>
      {isEmpty && (
        <EmptyState
          icon={SignpostIcon}
          tone={HELP_TYPE_APPEARANCE[helpType].tone}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      )}
      {!isEmpty && !isComplete && <Notice tone="neutral" message={t('directory.partialCoverage')} />}
      {!location.isNearby && <NearbyDistricts helpType={helpType} location={location} />}
      {(isEmpty || !isComplete) && (
        <OtherOptions helpType={helpType} countryCode={location.district.countryCode} />
      )}
    </>
  );
}

function OtherOptions({
  helpType,
  countryCode,
}: {
  helpType: HelpType;
  countryCode: CountryCode;
}): ReactNode {
  const { t } = useTranslation();
  const { openWeb } = useExternalActions();
  const district = useDistrict();
  const registryUrl = getRegistryUrl(countryCode, helpType);
  const otherHelpTypes = [RELATED_HELP_TYPES[helpType], 'carer_counselling' as const]
    .filter((otherType) => otherType !== undefined)
    .filter(
      (otherType) =>
        otherType !== helpType &&
        district &&
        district.providerCounts[otherType] + district.nearbyCounts[otherType] > 0,
    );

  return (
    <Section variant="label" title={t('directory.otherOptions.title')}>
      <RowGroup>
        {otherHelpTypes.map((otherType) => (
          <HelpTypeRow key={otherType} helpType={otherType} />
        ))}
        {registryUrl && (
          <LinkRow
            leading={<IconBadge icon={GlobeIcon} tone="health" />}
            title={t('directory.otherOptions.registry')}
            subtitle={t('directory.otherOptions.registryHint')}
            trailingIcon={ArrowSquareOutIcon}
            onPress={() => openWeb(registryUrl)}
          />
        )}
        <HelplinesLink />
      </RowGroup>
    </Section>
  );
}
