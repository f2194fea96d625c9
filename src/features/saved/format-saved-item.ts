import type { TFunction } from 'i18next';

import type { CallLogEntry } from '@/domain/call-log';
import { isFollowUpDue } from '@/domain/follow-up';
import { isResidentialHelpType, type HelpType } from '@/domain/help-type';
import type { Application } from '@/domain/saved-item';
import { formatDate } from '@/i18n/format-date';

export function formatGroupTitle(t: TFunction, helpType: HelpType): string {
  return isResidentialHelpType(helpType)
    ? t(`saved.homeGroups.${helpType}`)
    : t(`helpTypes.${helpType}.name`);
}

export function formatApplication(t: TFunction, { status, date }: Application): string {
  return t(`saved.status.dated.${status}`, { date: formatDate(date) });
}

export function formatFollowUp(t: TFunction, followUpDate: string, now: Date): string {
  const messageKey = isFollowUpDue(followUpDate, now) ? 'saved.followUp.due' : 'saved.followUp.planned';
  return t(messageKey, { date: formatDate(followUpDate) });
}

export function formatEntryTitle(t: TFunction, { kind, createdAt }: CallLogEntry): string {
  return t(`saved.callLog.entries.${kind}`, { date: formatDate(createdAt) });
}

export function formatLastCallDate(callLog: CallLogEntry[]): string | null {
  const lastCall = callLog.find((entry) => entry.kind === 'call');
  return lastCall ? formatDate(lastCall.createdAt) : null;
}
