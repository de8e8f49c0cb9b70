import { Linking } from 'react-native';

/** Dials the first number in the text, so that "555 0100, option 2" does not become 55501002. */
export function dial(phone: string): Promise<unknown> {
  const number = /\+?\(?\d[\d\s().-]*/.exec(phone)?.[0] ?? '';
  return Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
}
