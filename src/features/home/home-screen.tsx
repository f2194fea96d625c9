import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SampleDataLabel } from '@/components/sample-data-label';
import { isStale } from '@/domain/date';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDependencies } from '@/hooks/use-dependencies';
import { useDistrict } from '@/hooks/use-district';
import { formatDate } from '@/i18n/format-date';
import { ROUTES } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen/screen';
import { Section } from '@/ui/section';

import { CoverageNotice } from './coverage-notice';
import { DueFollowUps } from './due-follow-ups';
import { HelpTypeGrid } from './help-type-grid';
import { HomeHeader } from './home-header';
import { HomesCard } from './homes-card';
import { KeptResultSection } from './kept-result-section';
import { QuickLinks } from './quick-links';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { dataset } = useDependencies();
  const { openRoute } = useScreenNavigation();
  const now = useCurrentTime();
  const district = useDistrict();
  if (!district) return null;

  const { country } = dataset.directories[district.countryCode];

  return (
    <Screen hero={<HomeHeader district={district} />} statusBarColor="header">
      <Card tone="carer">
        <LinkRow
          leading={<Icon glyph={LifebuoyIcon} color="tintCarer" size={34} weight="duotone" />}
          title={t('home.urgent.title')}
          subtitle={t('home.urgent.subtitle')}
          onPress={() => openRoute(ROUTES.helplines)}
        />
      </Card>
      {isStale(country.dataDate, now) && (
        <Notice
          tone="warning"
          icon={ClockCountdownIcon}
          title={t('home.staleData.title')}
          message={t('home.staleData.message', { date: formatDate(country.dataDate) })}
        />
      )}
      <DueFollowUps />
      <Section title={t('home.helpTypesTitle')}>
        <SampleDataLabel />
        <CoverageNotice country={country} district={district} />
        <HelpTypeGrid district={district} />
        <HomesCard district={district} />
      </Section>
      <KeptResultSection />
      <QuickLinks />
    </Screen>
  );
}
