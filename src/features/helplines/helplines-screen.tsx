import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleRow } from '@/components/article-row';
import type { RequiredArticleId } from '@/domain/article';
import { COUNTRY_CODES } from '@/domain/country';
import type { Helpline } from '@/domain/helpline';
import { useCountryContent } from '@/hooks/use-country-content';
import { useDependencies } from '@/hooks/use-dependencies';
import { useDistrict } from '@/hooks/use-district';
import { useExternalActions } from '@/hooks/use-external-actions';
import { useSettings } from '@/hooks/use-user-data';
import { getArticleRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { EmergencyTile } from './emergency-tile';
import { HelplineRow } from './helpline-row';

const FIRST_STEP_ARTICLE_IDS: RequiredArticleId[] = [
  'hospital-discharge',
  'first-steps',
  'when-you-cannot-go-on',
];

export function HelplinesScreen(): ReactNode {
  const { t } = useTranslation();
  const { dataset } = useDependencies();
  const { callPhone } = useExternalActions();
  const district = useDistrict();
  const [selectedCountryCode, setSelectedCountryCode] = useState(useSettings().countryCode);
  const { helplines } = dataset.content.countries[district?.countryCode ?? selectedCountryCode];
  const emergencyLines = helplines.filter(({ kind }) => kind === 'emergency');
  const otherLines = helplines.filter(({ kind }) => kind !== 'emergency');
  const title = t('helplines.screenTitle');

  return (
    <Screen topBar={{ title, actions: district && <FirstStepsShortcut /> }}>
      <ScreenTitle title={title} />
      {!district && (
        <SegmentedControl
          label={t('helplines.country')}
          options={COUNTRY_CODES.map((value) => ({ value, label: t(`common.countries.${value}`) }))}
          value={selectedCountryCode}
          onChange={setSelectedCountryCode}
        />
      )}
      <Section title={t('helplines.emergency')} trailing={<Tag label={t('helplines.nonstop')} />}>
        <Columns>
          {emergencyLines.map((helpline) => (
            <EmergencyTile key={helpline.id} helpline={helpline} onCall={callPhone} />
          ))}
        </Columns>
      </Section>
      <HelplineSection
        title={t('helplines.alwaysOpen')}
        helplines={otherLines.filter((line) => line.isAlwaysOpen)}
      />
      {district && <FirstSteps />}
      <HelplineSection
        title={t('helplines.other')}
        helplines={otherLines.filter((line) => !line.isAlwaysOpen)}
      />
      <Text variant="secondary" color="textMuted">
        {t('helplines.abroad')}
      </Text>
    </Screen>
  );
}

function HelplineSection({ title, helplines }: { title: string; helplines: Helpline[] }): ReactNode {
  const { callPhone } = useExternalActions();
  if (helplines.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {helplines.map((helpline) => (
          <HelplineRow key={helpline.id} helpline={helpline} onCall={callPhone} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** With large text or on a small phone, the FirstSteps section is several screens down. */
function FirstStepsShortcut(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <Button
      variant="text"
      size="small"
      icon={ListChecksIcon}
      label={t('helplines.firstSteps')}
      onPress={() => openRoute(getArticleRoute('first-steps'))}
    />
  );
}

function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const { articles } = useCountryContent();
  const linkedArticles = FIRST_STEP_ARTICLE_IDS.flatMap((id) =>
    articles.filter((article) => article.id === id),
  );

  return (
    <Section title={t('helplines.firstSteps')}>
      <RowGroup>
        {linkedArticles.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </RowGroup>
    </Section>
  );
}
