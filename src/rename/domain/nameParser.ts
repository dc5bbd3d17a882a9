import { findNameDate } from '@/dates/name/findNameDate';
import { createSearchText } from '@/dates/name/searchText';
import type { NameDate } from '@/dates/name/types';
import { createAlternation } from '@/lib/regExp';
import type { NameAnalysis, ParsedName, RenameOptions } from '@/rename/types';
import { getBuiltInPattern, getPattern } from './pattern';
import { createPatternMatcher, createPatternSource } from './patternMatcher';

/**
 * The leftmost date wins, and of two that overlap the one that ends later. On a
 * tie the custom pattern decides only at the start, where this app writes dates.
 */
function chooseDate(grammarDate: NameDate, patternDate: NameDate): NameDate {
  if (grammarDate.endIndex <= patternDate.startIndex) return grammarDate;
  if (patternDate.endIndex <= grammarDate.startIndex) return patternDate;
  if (grammarDate.endIndex === patternDate.endIndex) {
    return patternDate.startIndex === 0 ? patternDate : grammarDate;
  }
  return grammarDate.endIndex > patternDate.endIndex
    ? grammarDate
    : patternDate;
}

export function analyzeName(baseName: string): NameAnalysis {
  const searchText = createSearchText(baseName);
  return { baseName, searchText, grammarDate: findNameDate(searchText) };
}

/** Returns a function that weighs the grammar's date against the custom pattern's. */
export function createDateFinder(
  options: RenameOptions,
): (analysis: NameAnalysis) => NameDate | null {
  const matchPattern =
    options.format === 'custom'
      ? createPatternMatcher(getPattern(options))
      : null;

  return ({ searchText, grammarDate }) => {
    const patternDate = matchPattern?.(searchText) ?? null;
    return grammarDate && patternDate
      ? chooseDate(grammarDate, patternDate)
      : (grammarDate ?? patternDate);
  };
}

/**
 * Group 1 is the date with the rest, and group 2 the number after the suffix.
 * When the suffix is absent, group 3 takes the place of group 1.
 */
function createGeneratedNameExpression(options: RenameOptions): RegExp {
  const date = [
    getPattern(options),
    getBuiltInPattern('short', 4),
    getBuiltInPattern('long', 4),
    getBuiltInPattern('short', 2),
    getBuiltInPattern('long', 2),
  ]
    .map((pattern) => createPatternSource(pattern, false))
    .join('|');
  const prefix = `(?:${createAlternation([options.prefix])})`;
  const suffix = `(?:${createAlternation([options.suffix])})`;
  const body = `((?:${date})(?:_[^]*)?)`;
  return new RegExp(`^${prefix}?(?:${body}${suffix}((?:_\\d+)*)|${body})$`);
}

/**
 * Returns a function that finds the date in a base name. In a name that this
 * app wrote, the current prefix and suffix are removed first, because their
 * characters could otherwise merge with the date or look like a UTC marker.
 */
export function createNameParser(
  options: RenameOptions,
): (analysis: NameAnalysis) => ParsedName {
  const findDate = createDateFinder(options);
  const generatedName = createGeneratedNameExpression(options);

  function parseGeneratedName(analysis: NameAnalysis): ParsedName | null {
    const { baseName } = analysis;
    const match = generatedName.exec(baseName);
    const body = match?.[1] ?? match?.[3];
    if (!match || !body) return null;

    const nameDate = findDate(body === baseName ? analysis : analyzeName(body));
    if (nameDate?.startIndex !== 0) return null;
    if ((body[nameDate.endIndex] ?? '_') !== '_') return null;
    return {
      baseName,
      nameDate: { ...nameDate, timeBase: 'local' },
      dateText: body.slice(0, nameDate.endIndex),
      generatedParts: {
        rest: body.slice(nameDate.endIndex + 1),
        numberText: match[2] ?? '',
      },
    };
  }

  function parseOtherName(analysis: NameAnalysis): ParsedName {
    const { baseName } = analysis;
    const nameDate = findDate(analysis);
    const dateText = nameDate
      ? baseName.slice(nameDate.startIndex, nameDate.endIndex)
      : '';
    return { baseName, nameDate, dateText, generatedParts: null };
  }

  return (analysis) => parseGeneratedName(analysis) ?? parseOtherName(analysis);
}
