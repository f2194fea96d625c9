import { parse } from 'tldts';

/** False where the top-level domain does not exist, as in `www.example.vz`. */
export function isPublicHostname(hostname: string): boolean {
  const { isIcann, domain } = parse(hostname);
  return isIcann === true && domain !== null;
}
