import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleRow } from '@/components/article-row';
import { HelpTypeRow } from '@/components/help-type-row';
import { HelplinesLink } from '@/components/helplines-link';
import { getRegistryUrl } from '@/dataset/coverage';
import type { RequiredArticleId } from '@/domain/article';
import type { CountryCode } from '@/domain/country';
import type { HelpType } from '@/domain/help-type';
import { useCountryContent } from '@/hooks/use-country-content';
import { useDistrict } from '@/hooks/use-district';
import { useExternalActions } from '@/hooks/use-external-actions';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

/** Services that often provide the missing one too, or know who does. */
const RELATED_HELP_TYPES: Partial<Record<HelpType, HelpType>> = {
  home_hospice: 'home_health',
  aid_rental: 'home_care',
  personal_assistance: 'home_care',
  day_centre: 'respite',
};

const RELATED_ARTICLE_IDS: Partial<Record<HelpType, RequiredArticleId>> = {
  home_care: 'first-steps',
  support_group: 'when-you-cannot-go-on',
  home_hospice: 'dying-at-home',
  aid_rental: 'preparing-the-home',
};

export function OtherOptions({
  helpType,
  countryCode,
}: {
  helpType: HelpType;
  countryCode: CountryCode;
}): ReactNode {
  const { t } = useTranslation();
  const { openWeb } = useExternalActions();
  const district = useDistrict();
  const article = useCountryContent().articles.find(({ id }) => id === RELATED_ARTICLE_IDS[helpType]);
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
        {article && (
          <ArticleRow article={article} leading={<IconBadge icon={BookOpenIcon} tone="primary" />} />
        )}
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
