import type { TFunction } from 'i18next';

import { isResidentialHelpType } from '@/domain/help-type';
import { formatDate } from '@/i18n/format-date';
import {
  formatAgeGroups,
  formatCapacity,
  formatServiceForms,
  formatTargetGroups,
} from '@/i18n/format-provider';

import { formatApplication, formatLastCallDate } from '../format-saved-item';
import type { ResolvedItem } from '../resolved-item';

/** `values` has one element for each compared item. */
export type Attribute = { label: string; values: (string | null)[] };

/** Omits an attribute that none of `items` has. */
export function listAttributes(t: TFunction, items: ResolvedItem[]): Attribute[] {
  function createAttribute(label: string, getValue: (item: ResolvedItem) => string | null): Attribute {
    return { label, values: items.map(getValue) };
  }

  const areHomes = items.every(({ provider }) => provider.types.some(isResidentialHelpType));
  const attributes = [
    createAttribute(t('saved.comparison.warning'), (item) =>
      item.isDelisted ? t('provider.delisted.title') : null,
    ),
    createAttribute(
      t('saved.status.title'),
      ({ application }) => application && formatApplication(t, application),
    ),
    createAttribute(t('provider.fields.capacity'), ({ provider }) => formatCapacity(t, provider)),
    createAttribute(t('provider.fields.address'), ({ provider }) => provider.addressText),
    createAttribute(t('provider.fields.targetGroup'), ({ provider }) => formatTargetGroups(t, provider)),
    createAttribute(t('provider.fields.ageGroup'), ({ provider }) => formatAgeGroups(t, provider)),
    createAttribute(t('provider.fields.serviceForm'), ({ provider }) =>
      areHomes ? null : formatServiceForms(t, provider),
    ),
    createAttribute(t('provider.fields.hours'), ({ provider }) => provider.hours),
    createAttribute(t('saved.comparison.waitingNote'), ({ provider }) => provider.waitingNote),
    createAttribute(t('saved.comparison.organisation'), ({ provider }) => provider.organisation),
    createAttribute(t('saved.callLog.lastCall'), ({ callLog }) => formatLastCallDate(callLog)),
    createAttribute(
      t('saved.followUp.title'),
      ({ followUpDate }) => followUpDate && formatDate(followUpDate),
    ),
    createAttribute(t('saved.note.label'), ({ note }) => note || null),
  ];
  return attributes.filter(({ values }) => values.some((value) => value !== null));
}
