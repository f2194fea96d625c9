import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleRow } from '@/components/article-row';
import { HelpTypeRow } from '@/components/help-type-row';
import type { CalculatorId, RequiredArticleId } from '@/domain/article';
import { hasOutdatedRates } from '@/domain/calculators/rates';
import type { Rate } from '@/domain/rate';
import { useCountryContent } from '@/hooks/use-country-content';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSettings } from '@/hooks/use-user-data';
import { formatDate } from '@/i18n/format-date';
import { getArticleRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { IconBadge } from '@/ui/icon-badge';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import type { Summary } from './format-estimate';
import { KeyboardSummaryBar, SummaryBar } from './summary-bar';

const NEXT_STEP_ARTICLE_IDS: Record<CalculatorId, RequiredArticleId> = {
  allowance: 'care-allowance',
  'leave-income': 'carers-leave',
  'home-cost': 'home-costs',
};

type CalculatorLayoutProps = {
  calculatorId: CalculatorId;
  title: string;
  summary: Summary;
  /** Null until there is a result. */
  breakdown: ReactNode;
  usedRates?: Rate[];
  nextStep: string;
  /** The form. */
  children: ReactNode;
};

export function CalculatorLayout({
  calculatorId,
  title,
  summary,
  breakdown,
  usedRates = [],
  nextStep,
  children,
}: CalculatorLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();
  const { articles, rateTable } = useCountryContent();
  const { openRoute } = useScreenNavigation();
  const isOutdated = hasOutdatedRates(rateTable, usedRates, useCurrentTime());
  const name = t(`calculators.names.${calculatorId}.${countryCode}`);
  const date = formatDate(rateTable.updatedAt);
  const articleId = NEXT_STEP_ARTICLE_IDS[calculatorId];
  const article = articles.find(({ id }) => id === articleId);

  return (
    <>
      <Screen
        topBar={{ title: name }}
        footer={
          <SummaryBar
            summary={summary}
            isOutdated={isOutdated}
            onOpenNextStep={() => openRoute(getArticleRoute(articleId))}
          />
        }
      >
        <ScreenTitle title={title} subtitle={t('calculators.subtitle', { name, date })} />
        {children}
        {breakdown && (
          <Section title={t('calculators.breakdown')}>
            {isOutdated && (
              <Notice
                tone="warning"
                icon={ClockCountdownIcon}
                title={t('calculators.outdatedRates.title')}
                message={t('calculators.outdatedRates.message', { date })}
              />
            )}
            {breakdown}
          </Section>
        )}
        <Section title={t('calculators.nextStep')}>
          <Text>{nextStep}</Text>
          <RowGroup>
            {article && (
              <ArticleRow article={article} leading={<IconBadge icon={BookOpenIcon} tone="neutral" />} />
            )}
            <HelpTypeRow helpType="carer_counselling" />
          </RowGroup>
          <Text variant="secondary" color="textMuted">
            {t('calculators.disclaimer')}
          </Text>
        </Section>
      </Screen>
      <KeyboardSummaryBar summary={summary} />
    </>
  );
}
