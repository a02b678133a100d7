/** Dials the first number in `phone`, without an extension or a note. Null when there is none. */
export function createPhoneUrl(phone: string): string | null {
  const numberText = /\+?[\s(]*\d(?:[\d\s().\u2010-\u2015-]*\d)?/.exec(phone)?.[0];
  // In "+44 (0)20 …", the parenthesized 0 is dialed only without the country code.
  return numberText
    ? `tel:${numberText.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`
    : null;
}

export function createEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
