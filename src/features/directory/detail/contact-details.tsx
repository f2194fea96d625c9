import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PhoneSlashIcon } from 'phosphor-react-native/src/icons/PhoneSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/domain/provider';
import { useExternalActions } from '@/hooks/use-external-actions';
import { formatPhone, formatSpokenPhone } from '@/i18n/format-phone';
import { formatWebHost } from '@/i18n/format-provider';
import { ExpandableRowGroup } from '@/ui/expandable-row-group';

import { DetailRow } from './detail-row';

export function ContactDetails({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { sendEmail, openWeb } = useExternalActions();
  const { phones, email, web, addressText, hours } = provider;
  const emails = email ? [email, ...provider.otherEmails] : [];
  const phoneRows = phones.map((phone) => (
    <PhoneRow key={phone} phone={phone} extension={provider.phoneExtensions[phone]} />
  ));

  return (
    <ExpandableRowGroup rows={phoneRows}>
      {phones.length === 0 && (
        <DetailRow icon={PhoneSlashIcon} label={t('provider.fields.phone')} value={t('provider.noPhone')} />
      )}
      {emails.map((address) => (
        <DetailRow
          key={address}
          icon={EnvelopeSimpleIcon}
          label={t('provider.fields.email')}
          value={address}
          action={{
            spokenLabel: `${t('provider.actions.sendEmail')} ${address}`,
            onPress: () => sendEmail(address),
          }}
          clipboardText={address}
        />
      ))}
      {web && (
        <DetailRow
          icon={GlobeIcon}
          label={t('provider.fields.web')}
          value={formatWebHost(web)}
          action={{
            spokenLabel: `${t('provider.actions.openWeb')} ${formatWebHost(web)}`,
            onPress: () => openWeb(web),
          }}
          clipboardText={web}
        />
      )}
      <DetailRow
        icon={MapPinIcon}
        label={t('provider.fields.address')}
        value={addressText}
        clipboardText={addressText}
      />
      {hours && <DetailRow icon={ClockIcon} label={t('provider.fields.hours')} value={hours} />}
    </ExpandableRowGroup>
  );
}

function PhoneRow({ phone, extension }: { phone: string; extension: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { callPhone } = useExternalActions();
  const label = t('provider.fields.phone');
  const extensionText = extension ? `, ${t('provider.extension', { extension })}` : '';

  return (
    <DetailRow
      icon={PhoneIcon}
      label={label}
      value={formatPhone(phone) + extensionText}
      action={{
        spokenLabel: `${label} ${formatSpokenPhone(phone)}${extensionText}`,
        onPress: () => callPhone(phone),
      }}
      clipboardText={phone}
    />
  );
}
