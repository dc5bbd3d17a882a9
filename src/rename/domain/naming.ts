import { canContinueDate, removeNameDate } from '@/dates/name/dateContext';
import { UNIT_SECONDS, type WallClock } from '@/dates/wallClock';
import { createAlternation } from '@/lib/regExp';
import type {
  NameParts,
  ParsedName,
  RenameOptions,
  SourceDate,
} from '@/rename/types';
import { analyzeName, createDateFinder } from './nameParser';
import { FORBIDDEN_CHARACTERS, matchesIgnoringNumber } from './nameRules';
import { formatDate, getPattern, parsePattern } from './pattern';
import { createFilenameDate } from './sourceDates';
import { inferUtcOffset } from './timeZones';

export interface NameBuilder {
  /** The new name without its extension and before conflicts are numbered. */
  buildBaseName(parsedName: ParsedName, sourceDate: SourceDate): string;
  /** True when the name starts with a date in the chosen format. */
  startsWithFormat(parsedName: ParsedName): boolean;
}

/** True when the old name states `sourceDate`, before or after the offset. */
function containsSameTime(
  { nameDate }: ParsedName,
  sourceDate: SourceDate,
  offsetSeconds: number,
): boolean {
  if (sourceDate.source === 'filename') return true;
  if (nameDate?.timeBase === 'utc' && sourceDate.source === 'exif') {
    return inferUtcOffset(nameDate.wallClock, sourceDate.wallClock) !== null;
  }

  const localDate = createFilenameDate(nameDate);
  if (!localDate) return false;
  const isSameTime = (wallClock: WallClock) => {
    const difference = wallClock - localDate.wallClock;
    return (
      Math.abs(difference) <= UNIT_SECONDS.minute ||
      (difference > 0 && difference < UNIT_SECONDS[localDate.precision])
    );
  };
  return (
    isSameTime(sourceDate.wallClock) ||
    isSameTime(sourceDate.wallClock + offsetSeconds)
  );
}

/** Regex source for the words of `affix`; it matches nothing when there are none. */
function createAffixSource(affix: string): string {
  const words = affix.replace(/^[-_. ]+|[-_. ]+$/g, '');
  return words ? `(?:${createAlternation([words])})` : '(?!)';
}

export function createNameBuilder(options: RenameOptions): NameBuilder {
  const { prefix, suffix, offsetSeconds } = options;
  const patternParts = parsePattern(getPattern(options));
  const findDate = createDateFinder(options);
  const leadingPrefix = new RegExp(
    `^${createAffixSource(prefix)}(?:[-_. ]+|$)`,
  );
  const trailingSuffix = new RegExp(
    `(?:^|[-_. ]+)${createAffixSource(suffix)}(?=(?:_\\d+)?$)`,
  );

  function getKeptParts(
    parsedName: ParsedName,
    sourceDate: SourceDate,
    dateText: string,
  ): NameParts {
    const { baseName, nameDate, generatedParts } = parsedName;
    const removesOldDate =
      nameDate !== null &&
      (containsSameTime(parsedName, sourceDate, offsetSeconds) ||
        matchesIgnoringNumber(parsedName.dateText, dateText));
    if (removesOldDate && generatedParts) return generatedParts;

    let rest = removesOldDate ? removeNameDate(baseName, nameDate) : baseName;
    if (prefix) rest = rest.replace(leadingPrefix, '');
    if (suffix) rest = rest.replace(trailingSuffix, '');
    return { rest, numberText: '' };
  }

  /**
   * After a custom pattern, `rest` could read as part of the date on a later
   * run (`20200610` + `081500`), also once a conflict number follows it.
   */
  function extendsDate(dateText: string, rest: string): boolean {
    return (
      options.format === 'custom' &&
      canContinueDate(rest) &&
      findDate(analyzeName(`${dateText}_${rest}_00`))?.endIndex !==
        dateText.length
    );
  }

  return {
    buildBaseName(parsedName, sourceDate) {
      const dateText = formatDate(
        patternParts,
        sourceDate.wallClock + offsetSeconds,
      );
      if (!options.keepOriginalName) return prefix + dateText + suffix;

      const keptParts = getKeptParts(parsedName, sourceDate, dateText);
      let rest = keptParts.rest.replace(FORBIDDEN_CHARACTERS, '-');
      if (rest) rest = extendsDate(dateText, rest) ? `_(${rest})` : `_${rest}`;
      return prefix + dateText + rest + suffix + keptParts.numberText;
    },

    startsWithFormat({ baseName, nameDate }) {
      if (!nameDate) return false;
      const dateText = formatDate(patternParts, nameDate.wallClock);
      return (
        baseName.startsWith(dateText) || baseName.startsWith(prefix + dateText)
      );
    },
  };
}
