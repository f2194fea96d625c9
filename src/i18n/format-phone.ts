import { NO_BREAK_SPACE } from './no-break-spaces';

/** Each pattern captures the groups of digits after the calling code. */
const NUMBER_FORMATS = [
  { callingCode: '+420', trunkPrefix: '', pattern: /^\+420(\d{3})(\d{3})(\d{3,})$/ },
  { callingCode: '+421', trunkPrefix: '0', pattern: /^\+421(2)(\d{4})(\d{4})$/ },
  { callingCode: '+421', trunkPrefix: '0', pattern: /^\+421([3-5]\d)(\d{3})(\d{4})$/ },
  { callingCode: '+421', trunkPrefix: '0', pattern: /^\+421(\d{3})(\d{3})(\d{3})$/ },
  { callingCode: '', trunkPrefix: '', pattern: /^(116)(\d{3})$/ },
];

type PhoneParts = { callingCode: string; trunkPrefix: string; groups: string[] };

function splitPhone(phone: string): PhoneParts {
  for (const { callingCode, trunkPrefix, pattern } of NUMBER_FORMATS) {
    const match = pattern.exec(phone);
    if (match) return { callingCode, trunkPrefix, groups: match.slice(1) };
  }
  return { callingCode: '', trunkPrefix: '', groups: [phone] };
}

/** Formats `phone` as it is written in its own country. */
export function formatPhone(phone: string): string {
  const { trunkPrefix, groups } = splitPhone(phone);
  return trunkPrefix + groups.join(NO_BREAK_SPACE);
}

/** Formats `phone` for a reader who dials it by hand, from either country. */
export function formatInternationalPhone(phone: string): string {
  const { callingCode, groups } = splitPhone(phone);
  return [callingCode, ...groups].filter(Boolean).join(NO_BREAK_SPACE);
}

/** Makes a screen reader read `phone` digit by digit, with a pause between groups. */
export function formatSpokenPhone(phone: string): string {
  return formatPhone(phone)
    .split(NO_BREAK_SPACE)
    .map((group) => Array.from(group).join(' '))
    .join(', ');
}
