import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactButton } from '@/components/contact-button';
import { NotFoundScreen } from '@/components/not-found-screen';
import type { HelpType } from '@/domain/help-type';
import type { Provider } from '@/domain/provider';
import { useRouteProvider } from '@/hooks/use-route-provider';
import { getCallQuestionsRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

export function CallQuestionsLink({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();
  const route = getCallQuestionsRoute({ providerId: provider.id, districtId: provider.sites[0]?.districtId });

  return (
    <Card>
      <LinkRow
        leading={<IconBadge icon={QuestionIcon} tone="primary" />}
        title={t('callQuestions.title')}
        subtitle={t('callQuestions.hint')}
        onPress={() => openRoute(route)}
      />
    </Card>
  );
}

export function CallQuestionsScreen(): ReactNode {
  const { t } = useTranslation();
  const provider = useRouteProvider()?.provider;
  if (!provider) return <NotFoundScreen isProvider />;

  return (
    <Screen topBar={{ title: t('callQuestions.title') }} footer={<ContactButton provider={provider} />}>
      <ScreenTitle title={t('callQuestions.title')} subtitle={provider.name} />
      <Notice tone="primary" message={t('callQuestions.intro')} />
      {provider.types.map((helpType) => (
        <QuestionList key={helpType} helpType={helpType} />
      ))}
    </Screen>
  );
}

function QuestionList({ helpType }: { helpType: HelpType }): ReactNode {
  const { t } = useTranslation();
  const questions = t(`callQuestions.byHelpType.${helpType}`, { returnObjects: true });

  return (
    <Section variant="label" title={t(`helpTypes.${helpType}.name`)}>
      <RowGroup>
        {questions.map((question, index) => (
          <View key={question} accessible style={styles.question}>
            <Text variant="bodyStrong" color="primary" style={styles.number}>{`${index + 1}.`}</Text>
            <Text style={styles.questionText}>{question}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  question: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  number: { fontVariant: ['tabular-nums'] },
  questionText: { flex: 1 },
});
