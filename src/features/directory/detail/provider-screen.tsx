import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButton } from '@/components/contact-button';
import { HELP_TYPE_APPEARANCE } from '@/components/help-type-badge';
import { NotFoundScreen } from '@/components/not-found-screen';
import { SampleDataLabel } from '@/components/sample-data-label';
import { SaveButton } from '@/components/save-button';
import { NoteEditor, ShareProviderButton, TrackingLink } from '@/features/saved';
import { useRouteProvider } from '@/hooks/use-route-provider';
import { formatHelpsWith } from '@/i18n/format-provider';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';
import { Tag, TagList } from '@/ui/tag';
import { Text } from '@/ui/text';

import { CallQuestionsLink } from './call-questions-link';
import { ContactDetails } from './contact-details';
import { OtherSites } from './other-sites';
import { ProviderNotices } from './provider-notices';
import { QuickActions } from './quick-actions';
import { ServiceDetails } from './service-details';
import { SourceCredit } from './source-credit';

export function ProviderScreen(): ReactNode {
  const { t } = useTranslation();
  const resolvedProvider = useRouteProvider();
  if (!resolvedProvider) return <NotFoundScreen isProvider />;

  const { provider, isDelisted } = resolvedProvider;
  const organisation = provider.organisation === provider.name ? null : provider.organisation;
  const actions = (
    <>
      <ShareProviderButton provider={provider} isDelisted={isDelisted} />
      <SaveButton provider={provider} />
    </>
  );

  return (
    <Screen topBar={{ title: provider.name, actions }} footer={<ContactButton provider={provider} />}>
      <TagList>
        {provider.types.map((helpType) => (
          <Tag
            key={helpType}
            label={t(`helpTypes.${helpType}.name`)}
            tone={HELP_TYPE_APPEARANCE[helpType].tone}
          />
        ))}
      </TagList>
      <ScreenTitle
        title={provider.name}
        subtitle={[organisation, provider.town].filter(Boolean).join(' · ')}
      />
      <SampleDataLabel />
      <ProviderNotices provider={provider} isDelisted={isDelisted} />
      <QuickActions provider={provider} />
      <Section title={t('provider.fields.helpsWith')}>
        {provider.summary && <Text variant="bodyStrong">{provider.summary}</Text>}
        <Text>{formatHelpsWith(t, provider)}</Text>
        <ContactDetails provider={provider} />
        <ServiceDetails provider={provider} />
      </Section>
      <Section title={t('saved.note.sectionTitle')}>
        <TrackingLink provider={provider} />
        <CallQuestionsLink provider={provider} />
        <NoteEditor provider={provider} />
      </Section>
      <OtherSites provider={provider} />
      <SourceCredit provider={provider} />
    </Screen>
  );
}
