import * as v from 'valibot';

import type { CountryCode } from './country';
import { formatMoney, formatNumber } from './money';

const DateSchema = v.pipe(v.string(), v.isoDate());

/** One dated amount that articles and calculators share. */
const RateSchema = v.strictObject({
  value: v.pipe(v.number(), v.minValue(0)),
  /** `currency` is the country's currency; `number` is a multiplier or a count. */
  unit: v.picklist(['currency', 'percent', 'number']),
  validFrom: DateSchema,
  /** Last day, where the rate is known to change or to need confirmation after it. */
  validUntil: v.optional(DateSchema),
  source: v.string(),
});
export type Rate = v.InferOutput<typeof RateSchema>;

export const RateTableSchema = v.strictObject({
  /** The day on which the rates were last compared with their sources. */
  updatedAt: DateSchema,
  rates: v.record(v.string(), RateSchema),
});
export type RateTable = v.InferOutput<typeof RateTableSchema>;

export function formatRate({ value, unit }: Rate, countryCode: CountryCode): string {
  switch (unit) {
    case 'currency':
      return formatMoney(value, countryCode);
    case 'percent':
      return `${formatNumber(value)}\u00a0%`;
    case 'number':
      return formatNumber(value);
  }
}
