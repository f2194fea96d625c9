import type { TFunction } from 'i18next';

import type { Helpline } from '@/domain/helpline';
import { formatSpokenPhone } from '@/i18n/format-phone';

export function formatAvailability(t: TFunction, { isAlwaysOpen, hours, isFree }: Helpline): string {
  const hoursText = isAlwaysOpen ? t('helplines.nonstop') : (hours ?? t('helplines.unknownHours'));
  return isFree ? `${hoursText}, ${t('helplines.free')}` : hoursText;
}

export function formatCallLabel(t: TFunction, helpline: Helpline): string {
  return [
    t('common.call', { target: helpline.name }),
    formatSpokenPhone(helpline.phone),
    formatAvailability(t, helpline),
    helpline.description,
  ].join(', ');
}
