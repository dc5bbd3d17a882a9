import type { RenameOptions } from '@/rename/types';
import { analyzeName, createDateFinder } from './nameParser';
import { FORBIDDEN_CHARACTERS } from './nameRules';
import {
  formatWithOptions,
  getPattern,
  listTokens,
  normalizeQuotes,
  parsePattern,
  SAMPLE_TIME,
  TOKEN_FIELDS,
} from './pattern';
import { listEnabledSources } from './planRules';

const MAX_PATTERN_LENGTH = 80;
const MAX_AFFIX_LENGTH = 40;
const FIELD_ORDER = [
  'year',
  'month',
  'day',
  'hour',
  'minute',
  'second',
] as const;

const MISSPELLED_TOKENS: [misspelling: RegExp, advice: string][] = [
  [/Y{3,}|y{5,}|(?<!y)yyy(?!y)/, 'yyyy for the year'],
  [/YY/, 'yy for the year'],
  [/M{3,}/, 'MM for the month'],
  [/D{2,}|d{3,}/, 'dd for the day'],
  [/hh/, 'HH for the hour'],
  [/(?<=HH[-_. h]?)MM/, 'mm for the minutes'],
  [/S{2,}/, 'ss for the seconds'],
];

/** The message for each invalid field; null when the field is valid. */
export type OptionErrors = Record<
  'sources' | 'customPattern' | 'prefix' | 'suffix' | 'targetDirectory',
  string | null
>;

function listFields(options: RenameOptions) {
  return listTokens(parsePattern(getPattern(options))).map(
    (token) => TOKEN_FIELDS[token],
  );
}

function validateText(text: string, maxLength: number): string | null {
  const character = text.match(FORBIDDEN_CHARACTERS)?.[0];
  if (character) {
    const description = /[ -~]/.test(character)
      ? `“${character}”`
      : 'A tab or line break';
    return `${description} is not allowed in a file name.`;
  }
  return Array.from(text).length > maxLength
    ? `Use at most ${maxLength} characters.`
    : null;
}

function validateNameStart(text: string): string | null {
  if (text.startsWith('.'))
    return 'A name cannot start with a dot, which would hide the file.';
  return /^\s/.test(text) ? 'A name cannot start with a space.' : null;
}

function validateTokens(options: RenameOptions): string | null {
  const unquotedText = normalizeQuotes(getPattern(options)).replace(
    /'[^']*'/g,
    ' ',
  );
  if (unquotedText.includes("'"))
    return "A quote (') is opened but not closed.";

  for (const [misspelling, advice] of MISSPELLED_TOKENS) {
    const match = misspelling.exec(unquotedText);
    if (match) return `Use ${advice}, not ${match[0]}.`;
  }

  const fields = listFields(options);
  const hasDate = FIELD_ORDER.slice(0, 3).every((field) =>
    fields.includes(field),
  );
  return hasDate
    ? null
    : 'Include a year (yyyy or yy), a month (MM) and a day (dd).';
}

function validateSample(options: RenameOptions): string | null {
  const sample = formatWithOptions(options, SAMPLE_TIME);
  if (
    createDateFinder(options)(analyzeName(sample))?.endIndex !== sample.length
  ) {
    return 'This would look like a random code, not a date. Add a separator such as - or _.';
  }
  return options.prefix ? null : validateNameStart(sample);
}

function validatePattern(options: RenameOptions): string | null {
  return (
    validateText(getPattern(options), MAX_PATTERN_LENGTH) ??
    validateTokens(options) ??
    validateSample(options)
  );
}

export function validateOptions(options: RenameOptions): OptionErrors {
  const needsTarget = options.mode !== 'overwrite' && !options.targetDirectory;
  return {
    sources:
      listEnabledSources(options).length === 0
        ? 'Switch on at least one date source.'
        : null,
    customPattern:
      options.format === 'custom' ? validatePattern(options) : null,
    prefix:
      validateText(options.prefix, MAX_AFFIX_LENGTH) ??
      validateNameStart(options.prefix),
    suffix: validateText(options.suffix, MAX_AFFIX_LENGTH),
    targetDirectory: needsTarget ? 'Choose a target folder to continue.' : null,
  };
}

/** True when the pattern's tokens run from the largest unit to the smallest. */
export function sortsByDate(options: RenameOptions): boolean {
  return [...new Set(listFields(options))].every(
    (field, index) => field === FIELD_ORDER[index],
  );
}
