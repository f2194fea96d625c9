import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Article } from '@/domain/article';
import { getArticleRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { LinkRow } from '@/ui/link-row';

export function ArticleRow({ article, leading }: { article: Article; leading?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const readingTime = t('common.readingTime', { minutes: article.readingMinutes });

  return (
    <LinkRow
      leading={leading}
      title={article.title}
      subtitle={`${article.summary} · ${readingTime}`}
      onPress={() => openRoute(getArticleRoute(article.id))}
    />
  );
}
