import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { NotFoundScreen } from '@/components/not-found-screen';
import type { Article } from '@/domain/article';
import { COUNTRY_LOCALES } from '@/domain/country';
import { useCountryContent } from '@/hooks/use-country-content';
import { useExternalActions } from '@/hooks/use-external-actions';
import { useRouteParams } from '@/navigation/use-route-params';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

import { ArticleBody } from './article-body';
import { ArticleHeader } from './article-header';
import { formatSharedArticle, listUtterances } from './article-text';
import type { LinkBlock } from './group-blocks';
import { LinkGroup } from './link-group';
import { PlaybackButton, ReadAloudToggle, SpeechFailureDialog } from './read-aloud-controls';
import { useReadAloud } from './use-read-aloud';

const ParamsSchema = v.object({ articleId: v.string() });

export function ArticleScreen(): ReactNode {
  const params = useRouteParams(ParamsSchema);
  const article = useCountryContent().articles.find(({ id }) => id === params?.articleId);
  if (!article) return <NotFoundScreen />;

  return <ArticleReader key={`${article.countryCode}/${article.id}`} article={article} />;
}

function ArticleReader({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation();
  const { helplines } = useCountryContent();
  const { shareText } = useExternalActions();
  const readAloud = useReadAloud(listUtterances(article, helplines), COUNTRY_LOCALES[article.countryCode]);
  const { status, pauseReading } = readAloud;
  const sourceLinks = article.sources.map(({ title, url }): LinkBlock => ({
    kind: 'link',
    text: title,
    target: { kind: 'web', url },
  }));

  function handleShare(): void {
    pauseReading();
    void shareText(formatSharedArticle(t, article, helplines));
  }

  const actions = (
    <>
      <ReadAloudToggle readAloud={readAloud} />
      <IconButton icon={ShareNetworkIcon} label={t('guides.share')} onPress={handleShare} />
    </>
  );

  return (
    <Screen
      topBar={{ title: article.title, actions }}
      footer={(status === 'speaking' || status === 'paused') && <PlaybackButton readAloud={readAloud} />}
    >
      <ArticleHeader article={article} />
      <ArticleBody blocks={article.body} onOpenExternal={pauseReading} />
      <Section title={t('guides.sources')} variant="label">
        <LinkGroup links={sourceLinks} onOpenExternal={pauseReading} />
        <Text variant="secondary" color="textMuted">
          {t('guides.disclaimer')}
        </Text>
      </Section>
      {status === 'failed' && <SpeechFailureDialog readAloud={readAloud} />}
    </Screen>
  );
}
