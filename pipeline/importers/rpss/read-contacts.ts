import * as v from 'valibot';

import { TextSchema } from './schemas';
import { hasFaxLabel } from '../../normalizers/phone';
import type { SiteRecord } from '../../normalizers/site-record';
import { isBlank } from '../../normalizers/text';
import type { JsonNode } from '../../readers/json-node';

type ContactSchema = v.GenericSchema<unknown, string>;

const ContactTextSchema = v.nullable(TextSchema, '');
// A note may name staff, so it is only searched for the fax label, and never output or reported.
const PhoneContactSchema = v.pipe(
  v.object({ telefon: ContactTextSchema, poznamka: v.fallback(v.string(), '') }),
  v.transform(({ telefon, poznamka }) => (hasFaxLabel(poznamka) ? '' : telefon)),
);
const EmailContactSchema = v.pipe(
  v.object({ email: ContactTextSchema }),
  v.transform(({ email }) => email),
);
const WebContactSchema = v.pipe(
  v.object({ web: ContactTextSchema }),
  v.transform(({ web }) => web),
);

/** Reads each kind of contact from the service, else from its organisation. */
export function readContacts(service: JsonNode): SiteRecord['values'] {
  const organisation = service.getMember('poskytovatel');
  const readContact = (listKey: string, schema: ContactSchema): string =>
    joinContacts(service.getMember(listKey), schema) || joinContacts(organisation.getMember(listKey), schema);
  return {
    phones: readContact('telefony', PhoneContactSchema),
    emails: readContact('emaily', EmailContactSchema),
    web: readContact('weby', WebContactSchema),
  };
}

function joinContacts(list: JsonNode, schema: ContactSchema): string {
  return list
    .getItems()
    .map((item) => item.parseOptional(schema) ?? '')
    .filter((text) => !isBlank(text))
    .join('; ');
}
