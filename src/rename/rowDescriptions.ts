import { formatWallClock, MAX_YEAR, MIN_YEAR } from '@/dates/wallClock';
import { MAX_NAME_BYTES, MAX_NAME_CHARACTERS } from './domain/nameRules';
import { describeOffset } from './domain/offset';
import { listEnabledSources } from './domain/planRules';
import { SOURCE_LABELS, WARNING_LABELS } from './labels';
import type {
  DateSource,
  InvalidReason,
  PlanRow,
  PlanStatus,
  RenameOptions,
  ZoneConversion,
} from './types';

const ZONE_ORIGINS: Record<ZoneConversion['origin'], string> = {
  own_exif: 'the zone that this photo’s EXIF time shows',
  nearby_photo: 'the zone of a photo taken within a day',
  device: 'this device’s zone on that date',
};

const STATUS_EXPLANATIONS: Partial<Record<PlanStatus, string>> = {
  conflict:
    'More than one file would have this name, so a number tells them apart. Nothing is replaced.',
  unchanged:
    'The name is already in the chosen format, so the file is skipped.',
  no_date:
    'None of the sources that are switched on has a date, so the file is skipped.',
};

function listNouns(sources: DateSource[], separator: string): string {
  return sources.map((source) => SOURCE_LABELS[source].noun).join(separator);
}

function describeInvalidReason(reason: InvalidReason): string {
  switch (reason.kind) {
    case 'too_many_characters':
      return `Name too long: ${reason.characterCount} characters, and the limit is ${MAX_NAME_CHARACTERS}`;
    case 'too_many_bytes':
      return `Name too long: ${reason.byteCount} bytes, and the limit is ${MAX_NAME_BYTES}`;
    case 'date_out_of_range':
      return `The offset moves the date outside ${MIN_YEAR}–${MAX_YEAR}`;
  }
}

export function describeSkip({ invalidReason }: PlanRow): string {
  return invalidReason
    ? describeInvalidReason(invalidReason)
    : 'Will be skipped';
}

export function describeSource(
  { sourceDate }: PlanRow,
  options: RenameOptions,
): string {
  return sourceDate
    ? `From ${SOURCE_LABELS[sourceDate.source].noun}`
    : `Tried ${listNouns(listEnabledSources(options), ', ')}`;
}

export function describeZoneConversion({
  origin,
  utcOffsetSeconds,
}: ZoneConversion): string {
  const hoursAndMinutes = formatWallClock(Math.abs(utcOffsetSeconds)).slice(
    11,
    16,
  );
  return `Converted to UTC${utcOffsetSeconds < 0 ? '−' : '+'}${hoursAndMinutes}, ${ZONE_ORIGINS[origin]}.`;
}

function describeChoice(source: DateSource, options: RenameOptions): string {
  const sources = listEnabledSources(options);
  const earlierSources = sources.slice(0, sources.indexOf(source));
  const reason =
    earlierSources.length === 0
      ? 'it is first in your order'
      : `no date was found in the ${listNouns(earlierSources, ' or the ')}`;
  return `${SOURCE_LABELS[source].label} is used because ${reason}.`;
}

/** Sentences that explain how `row` got its date and status. */
export function explainRow(row: PlanRow, options: RenameOptions): string[] {
  const { sourceDate, dateUsed, status, warning } = row;
  const hasOffset = dateUsed !== null && options.offsetSeconds !== 0;
  return [
    sourceDate && describeChoice(sourceDate.source, options),
    hasOffset &&
      `The offset makes it ${describeOffset(options.offsetSeconds)}: ${formatWallClock(dateUsed)}.`,
    STATUS_EXPLANATIONS[status],
    warning && WARNING_LABELS[warning].explanation,
  ].filter((sentence) => typeof sentence === 'string');
}
