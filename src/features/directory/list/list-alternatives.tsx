import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HELP_TYPE_APPEARANCE } from '@/components/help-type-badge';
import { isCoverageComplete } from '@/dataset/coverage';
import type { HelpType } from '@/domain/help-type';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';

import { NearbyDistricts } from './nearby-districts';
import { OtherOptions } from './other-options';
import type { ListLocation } from './use-list-location';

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
