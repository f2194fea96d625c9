import * as v from 'valibot';

import { WebUrlSchema } from '@/domain/provider';

import { isPublicHostname } from './hostname';
import { normalizeText } from './text';

/** Also misspelt or repeated: `htpp://`, `https//`, `http://https//`. The group captures the last one. */
const SCHEMES = /^(?:(h[tp]{2,4}s?)(?::\/{0,2}|\/{1,2}) ?)+/i;
/** A comma or a space may be part of a path, so it separates only before the start of another address. */
const SEPARATOR = /[;\r\n]|, |(?<!:\/\/)[, ](?=www\.|https?:)/i;
const MISSPELT_WWW = /^(ww|w{4,})\./;

export function splitWebUrls(text: string): string[] {
  return text.split(SEPARATOR).map(normalizeText).filter(Boolean);
}

/** Repairs the scheme only. A host name is never corrected, because the result may have another owner. */
export function parseWebUrl(text: string): string | null {
  const publishedScheme = SCHEMES.exec(text)?.[1]?.toLowerCase() ?? 'https';
  const scheme = publishedScheme.endsWith('s') ? 'https' : 'http';
  const address = text
    .replace(SCHEMES, '')
    .replace(/^www\. /i, 'www.')
    .replace(/[.,]$/, '');
  if (/\s/.test(address) || !URL.canParse(`${scheme}://${address}`)) return null;

  const url = new URL(`${scheme}://${address}`);
  if (!isPublicHostname(url.hostname) || MISSPELT_WWW.test(url.hostname)) return null;

  const href = address.endsWith('/') ? url.href : url.href.replace(/\/$/, '');
  return v.is(WebUrlSchema, href) ? href : null;
}
