import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/hooks/use-user-data';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { IconButton } from '@/ui/icon-button';

import type { ReadAloud } from './use-read-aloud';

type ReadAloudProps = { readAloud: ReadAloud };

export function ReadAloudToggle({ readAloud }: ReadAloudProps): ReactNode {
  const { t } = useTranslation();

  return readAloud.status === 'idle' ? (
    <IconButton icon={SpeakerHighIcon} label={t('guides.speech.start')} onPress={readAloud.startReading} />
  ) : (
    <IconButton
      isTonal
      icon={SpeakerSlashIcon}
      label={t('guides.speech.turnOff')}
      onPress={readAloud.resetReading}
    />
  );
}

export function PlaybackButton({ readAloud }: ReadAloudProps): ReactNode {
  const { t } = useTranslation();

  return readAloud.status === 'speaking' ? (
    <Button
      icon={StopIcon}
      iconWeight="fill"
      label={t('guides.speech.stop')}
      onPress={readAloud.pauseReading}
    />
  ) : (
    <Button
      variant="tonal"
      icon={PlayIcon}
      iconWeight="fill"
      label={t('guides.speech.resume')}
      onPress={readAloud.startReading}
    />
  );
}

export function SpeechFailureDialog({ readAloud }: ReadAloudProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();

  return (
    <Dialog
      icon={SpeakerSlashIcon}
      tone="warning"
      title={t('guides.speech.failure.title')}
      message={t(`guides.speech.failure.${countryCode}`)}
      onDismiss={readAloud.resetReading}
    >
      <Button label={t('common.close')} onPress={readAloud.resetReading} />
    </Dialog>
  );
}
