const WEB_URL_PATTERN = /^https?:\/\/(?:[^\s/?#\\]*@)?(?:www\.)?([^\s/?#:@\\]+)(?::\d+)?(?:[/?#]|$)/i;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** A second number, or an extension. */
const PHONE_SUFFIX_PATTERN = /[;,]|\s(?:or|\/)\s|(?:ext\.?|extension|x|#)\s*\d+\s*$/i;
const NORTH_AMERICAN_NUMBER_PATTERN = /^(?:\+?1)?([2-9]\d{2})(\d{3})(\d{4})/;

/** The host without "www.", or null unless `url` is an http or https address. */
export function parseWebHost(url: string): string | null {
  return WEB_URL_PATTERN.exec(url)?.[1].toLowerCase() ?? null;
}

function removePunctuation(phone: string): string {
  return phone.replace(/[^\dA-Z+]/gi, '');
}

/** A `tel:` URL for the first number in `phone`, with the letters of a vanity number as digits. */
export function buildPhoneUrl(phone: string): string {
  const digits = removePunctuation(phone.split(PHONE_SUFFIX_PATTERN)[0]).replace(/[A-Z]/gi, (letter) =>
    String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter.toUpperCase()))),
  );
  const match = NORTH_AMERICAN_NUMBER_PATTERN.exec(digits);
  return `tel:${match ? `+1${match.slice(1).join('')}` : digits}`;
}

/** "(928) 555-0142". Anything but one North American number stays as written. */
export function formatPhone(phone: string): string {
  const characters = removePunctuation(phone);
  const match = NORTH_AMERICAN_NUMBER_PATTERN.exec(characters);
  return match?.[0] === characters ? `(${match[1]}) ${match[2]}-${match[3]}` : phone;
}
