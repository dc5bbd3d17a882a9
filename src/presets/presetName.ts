const MAX_NAME_LENGTH = 40;

export function normalizePresetName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

export function validatePresetName(name: string): string | null {
  const characterCount = Array.from(normalizePresetName(name)).length;
  if (characterCount === 0) return 'Enter a name.';
  return characterCount > MAX_NAME_LENGTH
    ? `Use at most ${MAX_NAME_LENGTH} characters.`
    : null;
}
