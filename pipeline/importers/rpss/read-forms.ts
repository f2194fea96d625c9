import * as v from 'valibot';

import { BED_CAPACITY_CODE, DAY_NAMES_BY_CODE, FORMS_BY_CODE } from './code-lists';
import { CodeSchema, TextSchema } from './schemas';
import { getUniqueValues } from '../../collections';
import type { SiteRecord } from '../../normalizers/site-record';
import { normalizeText } from '../../normalizers/text';
import type { JsonNode } from '../../readers/json-node';

const FormSchema = v.object({ forma: v.pipe(CodeSchema, v.picklist([...FORMS_BY_CODE.keys()])) });
const TimeRangeSchema = v.object({
  den: v.pipe(CodeSchema, v.picklist([...DAY_NAMES_BY_CODE.keys()])),
  interval: v.string(),
});
const CapacitySchema = v.object({
  pocet: v.nullable(v.pipe(TextSchema, v.transform(Number), v.integer()), 0),
  typ: CodeSchema,
});

/** Reads the forms of a service, with their hours and beds. */
export function readForms(service: JsonNode): SiteRecord['values'] {
  const forms = service
    .getMember('formy')
    .getItems()
    .flatMap((node) => {
      const form = FORMS_BY_CODE.get(node.parseOptional(FormSchema)?.forma ?? '');
      return form ? [{ ...form, hours: readHours(node), bedCount: readBedCount(node) }] : [];
    });

  const distinctHours = getUniqueValues(forms.map((form) => form.hours));
  const labelledHours = forms.filter((form) => form.hours).map((form) => `${form.label}:\n${form.hours}`);
  return {
    service_forms: forms.map((form) => form.serviceForm).join(';'),
    hours: (distinctHours.length > 1 ? labelledHours : distinctHours).join('\n'),
    capacity: String(forms.reduce((sum, form) => sum + form.bedCount, 0)),
  };
}

function readHours(form: JsonNode): string {
  if (form.getMember('nepretrzitePoskytovani').parseOptional(v.boolean())) return 'nepřetržitě';

  const timeRanges = form
    .getMember('casoveRozsahy')
    .getItems()
    .flatMap((node) => node.parseOptional(TimeRangeSchema) ?? []);
  const lines = [...DAY_NAMES_BY_CODE].flatMap(([dayCode, dayName]) => {
    const intervals = timeRanges
      .filter(({ den }) => den === dayCode)
      .map(({ interval }) => normalizeText(interval));
    const text = getUniqueValues(intervals.filter(Boolean)).join(', ');
    return text ? [`${dayName} ${text}`] : [];
  });
  return lines.join('\n');
}

function readBedCount(form: JsonNode): number {
  return form
    .getMember('kapacity')
    .getItems()
    .flatMap((node) => node.parseOptional(CapacitySchema) ?? [])
    .filter(({ typ }) => typ === BED_CAPACITY_CODE)
    .reduce((sum, { pocet }) => sum + pocet, 0);
}
