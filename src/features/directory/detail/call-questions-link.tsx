import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/domain/provider';
import { getCallQuestionsRoute } from '@/navigation/routes';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Card } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { LinkRow } from '@/ui/link-row';

export function CallQuestionsLink({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { openRoute } = useScreenNavigation();

  return (
    <Card>
      <LinkRow
        leading={<IconBadge icon={QuestionIcon} tone="primary" />}
        title={t('callQuestions.title')}
        subtitle={t('callQuestions.hint')}
        onPress={() => openRoute(getCallQuestionsRoute(provider))}
      />
    </Card>
  );
}
