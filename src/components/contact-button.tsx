import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getRegistryUrl } from '@/dataset/coverage';
import type { Provider } from '@/domain/provider';
import { useExternalActions } from '@/hooks/use-external-actions';
import { Button } from '@/ui/button';

import { CallButton } from './call-button';

/** The main action for a provider: a call, or else the most direct contact that is known. */
export function ContactButton({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { sendEmail, openWeb, openMap } = useExternalActions();
  const { email, web } = provider;
  const [phone] = provider.phones;
  const registryUrl = getRegistryUrl(provider.countryCode, provider.types[0]);

  if (phone) return <CallButton phone={phone} />;
  if (web) {
    return <Button icon={GlobeIcon} label={t('provider.actions.findContact')} onPress={() => openWeb(web)} />;
  }
  if (email) {
    return (
      <Button
        icon={EnvelopeSimpleIcon}
        label={t('provider.actions.sendEmail')}
        onPress={() => sendEmail(email)}
      />
    );
  }
  if (registryUrl) {
    return (
      <Button
        icon={GlobeIcon}
        label={t('provider.actions.findInRegistry')}
        onPress={() => openWeb(registryUrl)}
      />
    );
  }
  return (
    <Button
      icon={MapTrifoldIcon}
      label={t('provider.actions.openMap')}
      onPress={() => openMap(provider.addressText)}
    />
  );
}
