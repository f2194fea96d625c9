import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PhoneSlashIcon } from 'phosphor-react-native/src/icons/PhoneSlash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/domain/provider';
import { useExternalActions } from '@/hooks/use-external-actions';
import { formatPhone, formatSpokenPhone } from '@/i18n/format-phone';
import { formatWebHost } from '@/i18n/format-provider';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/row-group';

import { DetailRow } from './detail-row';

const COLLAPSED_PHONE_COUNT = 3;

export function ContactDetails({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { sendEmail, openWeb } = useExternalActions();
  const [areAllPhonesShown, setAreAllPhonesShown] = useState(false);
  const { phones, email, web, addressText, hours } = provider;
  const shownPhones = areAllPhonesShown ? phones : phones.slice(0, COLLAPSED_PHONE_COUNT);
  const emails = email ? [email, ...provider.otherEmails] : [];

  return (
    <RowGroup>
      {phones.length === 0 && (
        <DetailRow icon={PhoneSlashIcon} label={t('provider.fields.phone')} value={t('provider.noPhone')} />
      )}
      {shownPhones.map((phone) => (
        <PhoneRow key={phone} phone={phone} extension={provider.phoneExtensions[phone]} />
      ))}
      {shownPhones.length < phones.length && (
        <Button
          variant="text"
          size="small"
          icon={CaretDownIcon}
          label={t('provider.actions.morePhones', { total: phones.length - shownPhones.length })}
          onPress={() => setAreAllPhonesShown(true)}
        />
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
    </RowGroup>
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
