import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PhoneSlashIcon } from 'phosphor-react-native/src/icons/PhoneSlash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowCopyFallbackContext, type CopyFallback } from '@/hooks/use-external-actions';
import { formatInternationalPhone, formatSpokenPhone } from '@/i18n/format-phone';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';

/** The size at which an international number still fits on one line of the narrowest phone. */
const MAX_PHONE_FONT_SIZE = 26;

export function CopyFallbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [fallback, setFallback] = useState<CopyFallback | null>(null);

  return (
    <ShowCopyFallbackContext value={setFallback}>
      {children}
      {fallback && <CopyFallbackDialog {...fallback} onDismiss={() => setFallback(null)} />}
    </ShowCopyFallbackContext>
  );
}

function CopyFallbackDialog({
  action,
  value,
  isCopied,
  cause,
  onDismiss,
}: CopyFallback & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Dialog
      icon={action === 'call' ? PhoneSlashIcon : CopyIcon}
      title={
        action === 'call' && cause === 'rejected'
          ? t('shell.callNotPlaced')
          : t(`shell.unavailable.${action}`)
      }
      message={isCopied ? t(`shell.copied.${action}`) : t('shell.copyFailed')}
      onDismiss={onDismiss}
    >
      <Card hasPadding>
        {action === 'call' ? (
          <Text
            selectable
            variant="title"
            align="center"
            maxFontSize={MAX_PHONE_FONT_SIZE}
            accessibilityLabel={formatSpokenPhone(value)}
          >
            {formatInternationalPhone(value)}
          </Text>
        ) : (
          <Text selectable numberOfLines={isCopied ? 4 : undefined}>
            {value}
          </Text>
        )}
      </Card>
      <Button label={t('common.acknowledge')} onPress={onDismiss} />
    </Dialog>
  );
}
