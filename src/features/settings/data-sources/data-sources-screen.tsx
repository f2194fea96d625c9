import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useSettings } from '@/hooks/use-user-data';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { TextRow } from '../text-row';
import { CoverageSection } from './coverage-section';
import { DirectoryCredits, OtherCredits } from './credits';
import { formatDatasetVersion } from './format-dataset-version';

export function DataSourcesScreen(): ReactNode {
  const { t } = useTranslation();
  const { dataset } = useDependencies();
  const { countryCode } = useSettings();
  const { country } = dataset.directories[countryCode];

  return (
    <Screen topBar={{ title: t('settings.dataSources.title') }}>
      <ScreenTitle title={t('settings.dataSources.title')} />
      <Text color="textMuted">{t('settings.dataSources.introduction')}</Text>
      {dataset.isSample && <Notice tone="warning" message={t('common.sampleData')} />}
      <Card tone="primary">
        <TextRow title={t(`common.countries.${countryCode}`)} subtitle={formatDatasetVersion(t, country)} />
      </Card>
      <DirectoryCredits sources={country.sources} />
      <CoverageSection country={country} />
      <Section title={t('settings.dataSources.guides.title')}>
        <Notice
          tone="warning"
          title={t('settings.dataSources.guides.reviewTitle')}
          message={t('settings.dataSources.guides.reviewMessage')}
        />
      </Section>
      <OtherCredits />
    </Screen>
  );
}
