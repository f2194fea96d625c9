import * as v from 'valibot';

import { EmailSchema } from '@/domain/provider';

import { isPublicHostname } from './hostname';
import { splitList } from './text';

/** A space separates only whole addresses: `jana novak@example.org` must not become `novak@example.org`. */
export function splitEmails(text: string): string[] {
  return splitList(text).flatMap((item) => {
    const words = item.split(' ');
    return words.every((word) => word.includes('@')) ? words : [item];
  });
}

export function parseEmail(text: string): string | null {
  const email = text.toLowerCase().replace(/^mailto:|\.$/g, '');
  const hostname = email.slice(email.indexOf('@') + 1);
  return v.is(EmailSchema, email) && isPublicHostname(hostname) ? email : null;
}
