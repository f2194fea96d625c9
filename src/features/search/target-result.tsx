import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalculatorIcon } from 'phosphor-react-native/src/icons/Calculator';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpTypeRow } from '@/components/help-type-row';
import { findArticleExcerpt } from '@/dataset/search/find-excerpt';
import type { CalculatorId } from '@/domain/article';
import type { SearchTarget } from '@/domain/search-index';
import { HelplineRow } from '@/features/helplines';
import { useCountryContent } from '@/hooks/use-country-content';
import { useExternalActions } from '@/hooks/use-external-actions';
import { useSettings } from '@/hooks/use-user-data';
import { getArticleRoute, getCalculatorRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { SearchTermsContext } from '@/ui/highlighted-text';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';

export function TargetResult({ target }: { target: SearchTarget }): ReactNode {
  const { t } = useTranslation();

  switch (target.kind) {
    case 'help_type':
      return <HelpTypeRow helpType={target.helpType} subtitle={t(`helpTypes.${target.helpType}.hint`)} />;
    case 'article':
      return <ArticleResult articleId={target.articleId} />;
    case 'calculator':
      return <CalculatorResult calculatorId={target.calculatorId} />;
    case 'helpline':
      return <HelplineResult helplineId={target.helplineId} />;
  }
}

function ArticleResult({ articleId }: { articleId: string }): ReactNode {
  const terms = use(SearchTermsContext);
  const { openRoute } = useScreenNavigation();
  const article = useCountryContent().articles.find(({ id }) => id === articleId);
  if (!article) return null;

  return (
    <LinkRow
      leading={<IconBadge icon={BookOpenIcon} tone="primary" />}
      title={article.title}
      subtitle={findArticleExcerpt(article, terms) ?? article.summary}
      onPress={() => openRoute(getArticleRoute(articleId))}
    />
  );
}

function CalculatorResult({ calculatorId }: { calculatorId: CalculatorId }): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();
  const { openRoute } = useScreenNavigation();

  return (
    <LinkRow
      leading={<IconBadge icon={CalculatorIcon} tone="health" />}
      title={t(`calculators.names.${calculatorId}.${countryCode}`)}
      subtitle={t(`calculators.hints.${calculatorId}`)}
      onPress={() => openRoute(getCalculatorRoute(calculatorId))}
    />
  );
}

function HelplineResult({ helplineId }: { helplineId: string }): ReactNode {
  const { callPhone } = useExternalActions();
  const helpline = useCountryContent().helplines.find(({ id }) => id === helplineId);

  return helpline && <HelplineRow helpline={helpline} onCall={callPhone} />;
}
