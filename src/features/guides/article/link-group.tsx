import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalculatorIcon } from 'phosphor-react-native/src/icons/Calculator';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleRow } from '@/components/article-row';
import { HelpTypeRow } from '@/components/help-type-row';
import { HelplineRow } from '@/features/helplines';
import { useCountryContent } from '@/hooks/use-country-content';
import { useExternalActions } from '@/hooks/use-external-actions';
import { formatWebHost } from '@/i18n/format-provider';
import { getCalculatorRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';

import { findLinkedHelpline } from './article-text';
import type { LinkBlock } from './group-blocks';

type ExternalLinkProps = {
  /** Called before the dialler or the browser opens. Neither takes the navigation focus from the screen. */
  onOpenExternal: () => void;
};

export function LinkGroup({ links, onOpenExternal }: ExternalLinkProps & { links: LinkBlock[] }): ReactNode {
  return (
    <RowGroup>
      {links.map((link, index) => (
        <ArticleLink key={index} link={link} onOpenExternal={onOpenExternal} />
      ))}
    </RowGroup>
  );
}

function ArticleLink({ link, onOpenExternal }: ExternalLinkProps & { link: LinkBlock }): ReactNode {
  const { t } = useTranslation();
  const { articles, helplines } = useCountryContent();
  const { callPhone, openWeb } = useExternalActions();
  const { openRoute } = useScreenNavigation();
  const { text, target } = link;

  function handleCall(phone: string): void {
    onOpenExternal();
    void callPhone(phone);
  }

  function handleOpenWeb(url: string): void {
    onOpenExternal();
    void openWeb(url);
  }

  switch (target.kind) {
    case 'help_type':
      return <HelpTypeRow helpType={target.helpType} title={text} />;
    case 'article': {
      const article = articles.find(({ id }) => id === target.articleId);
      const badge = <IconBadge icon={BookOpenIcon} tone="neutral" />;
      return article && <ArticleRow article={{ ...article, title: text }} leading={badge} />;
    }
    case 'calculator':
      return (
        <LinkRow
          leading={<IconBadge icon={CalculatorIcon} tone="care" />}
          title={text}
          subtitle={t('guides.calculator')}
          onPress={() => openRoute(getCalculatorRoute(target.calculatorId))}
        />
      );
    case 'helpline': {
      const helpline = findLinkedHelpline(target, helplines);
      return helpline && <HelplineRow helpline={{ ...helpline, name: text }} onCall={handleCall} />;
    }
    case 'web':
      return (
        <LinkRow
          title={text}
          titleVariant="label"
          subtitle={formatWebHost(target.url)}
          trailingIcon={ArrowSquareOutIcon}
          onPress={() => handleOpenWeb(target.url)}
        />
      );
  }
}
