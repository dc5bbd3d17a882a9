const NON_ASCII = /[^\x00-\x7f]/;

/** Names with equal keys collide on storage that ignores case or Unicode form. */
export function getNameKey(name: string): string {
  // Upper-casing first folds letters with two lower-case forms, such as σ and ς.
  return NON_ASCII.test(name)
    ? name.normalize('NFD').toUpperCase().toLowerCase()
    : name.toLowerCase();
}

/** Splits at the last dot. `extension` excludes the dot and keeps its case. */
export function splitFileName(name: string): {
  baseName: string;
  extension: string;
} {
  const dotIndex = name.lastIndexOf('.');
  if (dotIndex < 0) return { baseName: name, extension: '' };
  return {
    baseName: name.slice(0, dotIndex),
    extension: name.slice(dotIndex + 1),
  };
}
