import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Article, ArticleTopic } from '@/domain/article';
import { isStale } from '@/domain/date';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDate } from '@/i18n/format-date';
import type { Tone } from '@/ui/colors';
import { Notice } from '@/ui/notice';
import { ScreenTitle } from '@/ui/screen-title';
import { Tag, TagList } from '@/ui/tag';

const TOPIC_TONES: Record<ArticleTopic, Tone> = {
  benefits: 'care',
  first_steps: 'carer',
  choose_home: 'residential',
  apply: 'residential',
  costs: 'health',
};

export function ArticleHeader({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const readingTime = t('guides.readingTime', { minutes: article.readingMinutes });
  const updatedAt = t('guides.updatedAt', { date: formatDate(article.updatedAt) });

  return (
    <>
      <TagList>
        <Tag label={t(`guides.topics.${article.topic}`)} tone={TOPIC_TONES[article.topic]} />
      </TagList>
      <ScreenTitle title={article.title} subtitle={`${readingTime} · ${updatedAt}`} />
      {isStale(article.updatedAt, now) && (
        <Notice
          tone="warning"
          icon={ClockCountdownIcon}
          title={t('guides.stale.title')}
          message={t('guides.stale.message')}
        />
      )}
    </>
  );
}
