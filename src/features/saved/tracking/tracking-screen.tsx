import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButton } from '@/components/contact-button';
import { NotFoundScreen } from '@/components/not-found-screen';
import { useRouteProvider } from '@/hooks/use-route-provider';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';

import { DelistedNotice } from '../delisted-notice';
import { CallLogSection } from './call-log-section';
import { FollowUpSection } from './follow-up-section';
import { StatusSection } from './status-section';

export function TrackingScreen(): ReactNode {
  const { t } = useTranslation();
  const resolvedProvider = useRouteProvider();
  if (!resolvedProvider) return <NotFoundScreen isProvider />;

  const { provider, isDelisted } = resolvedProvider;
  return (
    <Screen topBar={{ title: provider.name }} footer={<ContactButton provider={provider} />}>
      <ScreenTitle title={t('saved.tracking.title')} subtitle={`${provider.name} · ${provider.town}`} />
      {isDelisted && <DelistedNotice />}
      <StatusSection provider={provider} />
      <FollowUpSection provider={provider} />
      <CallLogSection provider={provider} />
    </Screen>
  );
}
