import { Platform } from 'react-native';

export function createPhoneUrl(phone: string): string {
  return `tel:${phone}`;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Returns the URL that opens `address` in the platform's map app. */
export function createMapUrl(address: string): string {
  const baseUrl = Platform.select({
    android: 'geo:0,0?q=',
    ios: 'maps://?q=',
    default: 'https://mapy.com/?q=',
  });
  return baseUrl + encodeURIComponent(address);
}
