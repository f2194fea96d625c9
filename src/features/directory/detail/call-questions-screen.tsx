import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButton } from '@/components/contact-button';
import { NotFoundScreen } from '@/components/not-found-screen';
import { useRouteProvider } from '@/hooks/use-route-provider';
import { Notice } from '@/ui/notice';
import { NumberedList } from '@/ui/numbered-list';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';

export function CallQuestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const provider = useRouteProvider()?.provider;
  if (!provider) return <NotFoundScreen isProvider />;

  return (
    <Screen topBar={{ title: t('callQuestions.title') }} footer={<ContactButton provider={provider} />}>
      <ScreenTitle title={t('callQuestions.title')} subtitle={provider.name} />
      <Notice tone="primary" message={t('callQuestions.intro')} />
      {provider.types.map((helpType) => (
        <Section key={helpType} variant="label" title={t(`helpTypes.${helpType}.name`)}>
          <NumberedList items={t(`callQuestions.byHelpType.${helpType}`, { returnObjects: true })} />
        </Section>
      ))}
    </Screen>
  );
}
