import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleRow } from '@/components/article-row';
import { HelplinesLink } from '@/components/helplines-link';
import { REST_ARTICLE_ID } from '@/domain/self-test';
import { useCountryContent } from '@/hooks/use-country-content';
import { IconBadge } from '@/ui/icon-badge';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

export function RestLinks(): ReactNode {
  const { t } = useTranslation();
  const article = useCountryContent().articles.find(({ id }) => id === REST_ARTICLE_ID);

  return (
    <Section title={t('selfTest.result.restTitle')}>
      <RowGroup>
        {article && <ArticleRow article={article} leading={<IconBadge icon={HeartIcon} tone="carer" />} />}
        <HelplinesLink />
      </RowGroup>
    </Section>
  );
}

export function RelatedArticles({ articleIds }: { articleIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { articles } = useCountryContent();

  return (
    <Section title={t('selfTest.result.articlesTitle')}>
      <RowGroup>
        {articleIds.map((articleId) => {
          const article = articles.find(({ id }) => id === articleId);
          return article && <ArticleRow key={articleId} article={article} />;
        })}
      </RowGroup>
    </Section>
  );
}
