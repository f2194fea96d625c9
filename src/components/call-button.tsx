import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExternalActions } from '@/hooks/use-external-actions';
import { formatPhone, formatSpokenPhone } from '@/i18n/format-phone';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';

export function CallButton({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const { callPhone } = useExternalActions();

  return (
    <Button
      icon={PhoneIcon}
      iconWeight="fill"
      label={t('common.call', { target: formatPhone(phone) })}
      spokenLabel={t('common.call', { target: formatSpokenPhone(phone) })}
      onPress={() => callPhone(phone)}
    />
  );
}

/** The round form for rows, which screen readers announce by `name`. */
export function CallIconButton({ phone, name }: { phone: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const { callPhone } = useExternalActions();

  return (
    <IconButton
      isTonal
      icon={PhoneIcon}
      weight="fill"
      label={t('common.call', { target: name })}
      onPress={() => callPhone(phone)}
    />
  );
}
