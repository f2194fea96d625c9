import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelfTestLink } from '@/components/self-test-link';
import { getArticleRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

export function QuickLinks(): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <Section title={t('home.quickLinks.title')}>
      <RowGroup>
        <SelfTestLink />
        <LinkRow
          leading={<IconBadge icon={ListChecksIcon} tone="care" />}
          title={t('home.quickLinks.firstSteps.title')}
          subtitle={t('home.quickLinks.firstSteps.subtitle')}
          onPress={() => openRoute(getArticleRoute('first-steps'))}
        />
        <LinkRow
          leading={<IconBadge icon={CoinsIcon} tone="health" />}
          title={t('home.quickLinks.benefits.title')}
          subtitle={t('home.quickLinks.benefits.subtitle')}
          onPress={() => openRoute(getArticleRoute('benefits-overview'))}
        />
      </RowGroup>
    </Section>
  );
}
