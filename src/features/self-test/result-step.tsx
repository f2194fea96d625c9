import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpTypeRow } from '@/components/help-type-row';
import type { SelfTestResult } from '@/domain/self-test';
import { useSettings, useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { formatDate } from '@/i18n/format-date';
import { useHardwareBack } from '@/navigation/use-hardware-back';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Text } from '@/ui/text';
import { MAX_FIXED_BAR_FONT_SIZE } from '@/ui/typography';
import { useAnnouncement } from '@/ui/use-announcement';

import { ResultExitGuard } from './exit-guards';
import { RelatedArticles, RestLinks } from './result-links';

export function ResultStep({ result, onBack }: { result: SelfTestResult; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const { uiLanguage } = useSettings();
  const { goBack } = useScreenNavigation();
  const { keepResult } = useUserDataActions();
  const [isKept, setIsKept] = useState(false);
  const { recommendations } = result;
  const resultKind = recommendations.some(({ question }) => question !== null) ? 'matched' : 'fallback';
  const title = t(`selfTest.result.${resultKind}.title`);
  const message = t(`selfTest.result.${resultKind}.message`);
  useAnnouncement(`${title}. ${message}`);
  useHardwareBack(isKept ? goBack : onBack);

  function handleKeep(): void {
    keepResult(recommendations.map(({ helpType }) => helpType));
    setIsKept(true);
  }

  return (
    <Screen
      topBar={{ title: t('selfTest.title'), exitKind: 'close' }}
      footer={isKept ? <KeptFooter /> : <Button label={t('selfTest.result.keep')} onPress={handleKeep} />}
    >
      <ScreenTitle title={title} />
      <Text color="textMuted">{message}</Text>
      {recommendations.map(({ helpType, question }) => (
        <Card key={helpType}>
          <HelpTypeRow
            helpType={helpType}
            subtitle={question?.reason[uiLanguage] ?? t('selfTest.result.fallback.reason')}
          />
        </Card>
      ))}
      {result.hasRestLink && <RestLinks />}
      <RelatedArticles articleIds={result.relatedArticleIds} />
      <Button variant="text" label={t('selfTest.result.changeAnswers')} onPress={onBack} />
      {!isKept && <KeepHint />}
      <ResultExitGuard isEnabled={!isKept} onKeep={handleKeep} />
    </Screen>
  );
}

function KeepHint(): ReactNode {
  const { t } = useTranslation();
  const previousResult = useUserData((state) => state.keptResult);

  return (
    <Text variant="secondary" color="textMuted" align="center">
      {previousResult
        ? t('selfTest.result.replaceHint', { date: formatDate(previousResult.date) })
        : t('selfTest.result.keepHint')}
    </Text>
  );
}

function KeptFooter(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();
  const isWritten = useUserData((state) => state.writeStatus === 'saved');
  const confirmation = isWritten ? t('selfTest.result.kept') : null;
  useAnnouncement(confirmation);

  return (
    <>
      {confirmation !== null && (
        <Text variant="secondaryStrong" color="primary" align="center" maxFontSize={MAX_FIXED_BAR_FONT_SIZE}>
          {confirmation}
        </Text>
      )}
      <Button variant="tonal" label={t('selfTest.result.done')} onPress={goBack} />
    </>
  );
}
