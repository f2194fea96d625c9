import { BriefcaseIcon } from 'phosphor-react-native/src/icons/Briefcase';
import { BuildingApartmentIcon } from 'phosphor-react-native/src/icons/BuildingApartment';
import { CalculatorIcon } from 'phosphor-react-native/src/icons/Calculator';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleRow } from '@/components/article-row';
import { HelplinesLink } from '@/components/helplines-link';
import { ARTICLE_TOPICS, type ArticleTopic, type CalculatorId } from '@/domain/article';
import { useCountryContent } from '@/hooks/use-country-content';
import { useSettings } from '@/hooks/use-user-data';
import { getCalculatorRoute, ROUTES } from '@/navigation/routes';
import { Card } from '@/ui/card';
import type { Tone } from '@/ui/colors';
import { Columns } from '@/ui/columns';
import type { IconGlyph } from '@/ui/icon';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';

import { ToolTile } from './tool-tile';

const CALCULATOR_APPEARANCE: Record<CalculatorId, { icon: IconGlyph; tone: Tone }> = {
  allowance: { icon: CalculatorIcon, tone: 'care' },
  'leave-income': { icon: BriefcaseIcon, tone: 'health' },
  'home-cost': { icon: BuildingApartmentIcon, tone: 'residential' },
};

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenTitle title={t('guides.title')} />
      <Columns>
        <ToolTile
          icon={CompassIcon}
          tone="carer"
          title={t('selfTest.title')}
          hint={t('guides.selfTestHint')}
          route={ROUTES.selfTest}
        />
        <CalculatorTile calculatorId="allowance" />
      </Columns>
      <Columns>
        <CalculatorTile calculatorId="leave-income" />
        <CalculatorTile calculatorId="home-cost" />
      </Columns>
      <Card>
        <HelplinesLink />
      </Card>
      {ARTICLE_TOPICS.map((topic) => (
        <TopicSection key={topic} topic={topic} />
      ))}
    </Screen>
  );
}

function CalculatorTile({ calculatorId }: { calculatorId: CalculatorId }): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();

  return (
    <ToolTile
      {...CALCULATOR_APPEARANCE[calculatorId]}
      title={t(`calculators.names.${calculatorId}.${countryCode}`)}
      hint={t(`calculators.hints.${calculatorId}`)}
      route={getCalculatorRoute(calculatorId)}
    />
  );
}

function TopicSection({ topic }: { topic: ArticleTopic }): ReactNode {
  const { t } = useTranslation();
  const articles = useCountryContent().articles.filter((article) => article.topic === topic);

  return (
    <Section title={t(`guides.topics.${topic}`)}>
      <RowGroup>
        {articles.map((article) => (
          <ArticleRow key={article.id} article={article} />
        ))}
      </RowGroup>
    </Section>
  );
}
