import { strToU8 } from 'fflate';

/** Concatenates `parts`; strings are encoded as Latin-1. */
export function concatBytes(...parts: (ArrayLike<number> | string)[]) {
  const arrays = parts.map((part) =>
    typeof part === 'string' ? strToU8(part, true) : part,
  );
  const bytes = new Uint8Array(
    arrays.reduce((sum, array) => sum + array.length, 0),
  );
  let offset = 0;
  for (const array of arrays) {
    bytes.set(array, offset);
    offset += array.length;
  }
  return bytes;
}

export function encodeInteger(
  value: number,
  byteCount: number,
  isLittleEndian = false,
) {
  const bytes = Array.from(
    { length: byteCount },
    (_, index) => (value >>> (index * 8)) & 0xff,
  );
  return isLittleEndian ? bytes : bytes.reverse();
}
