/**
 * Code points of the digit zero in Arabic, Persian, Devanagari, Bengali,
 * Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada, Malayalam, Thai, Lao,
 * Tibetan, Myanmar, Khmer and full-width Latin.
 */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0xff10,
];

/** Identifiers whose digits can form a valid date by chance. */
const IDENTIFIER_PATTERNS = {
  uuid: /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/,
  hexHash: /(?<![\da-f])(?=[\da-f]{12})[a-f]*\d+[a-f]+\d[\da-f]*/,
  facebook: /(?<!\d)(?:^\d+|\d{7,10})_\d{11,}(?:_\d{4,})+_[a-z](?![a-z])/,
  flickr: /^\d{8,11}_(?=\d*[a-f]|\d+_[a-z](?![a-z]))[\da-f]{10}(?![\da-z])/,
  unsplash: /\d{13}-[\da-f]{12}(?![\da-z])/,
  // The final lookahead exempts a number that a time or a month follows.
  labelledId:
    /(?:received|snapchat|shutterstock|adobestock|istock(?:photo)?|gettyimages|depositphotos|dreamstime|fotolia|alamy|bigstock|pexels-photo)(?:_x*[sml])?[-_]\d+(?![-_]\d{2,6}(?:[-_ ]|$)|\d)/,
};

const IDENTIFIER = new RegExp(
  Object.values(IDENTIFIER_PATTERNS)
    .map((pattern) => pattern.source)
    .join('|'),
  'gi',
);

function convertToAscii(character: string): string {
  if (/\s/.test(character)) return ' ';
  if (/[\u2010-\u2015\u2212]/.test(character)) return '-';
  if (/[\u2236\ua789\uff1a]/.test(character)) return ':';

  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Returns `baseName` with ASCII digits and separators and with identifiers
 * masked. The length is unchanged, so indexes apply to both strings.
 */
export function createSearchText(baseName: string): string {
  return baseName
    .replace(/[^ -~]/g, convertToAscii)
    .replace(IDENTIFIER, (identifier) => '#'.repeat(identifier.length));
}
