import type { NameDate } from '@/dates/name/types';
import type { TimeUnit, WallClock } from '@/dates/wallClock';
import type { Directory, FileEntry } from '@/files/types';

export type DateSource = 'filename' | 'exif' | 'modified';
export type DateFormat = 'short' | 'long' | 'custom';
export type YearDigits = 2 | 4;
export type RenameMode = 'overwrite' | 'copy' | 'move';

/** Persisted as JSON with each batch, so a change of shape needs a migration. */
export interface RenameOptions {
  sourceOrder: DateSource[];
  sourcesEnabled: Record<DateSource, boolean>;
  format: DateFormat;
  /** Used only when `format` is `custom`. */
  customPattern: string;
  yearDigits: YearDigits;
  prefix: string;
  suffix: string;
  keepOriginalName: boolean;
  offsetSeconds: number;
  mode: RenameMode;
  /** Used only when `mode` is `copy` or `move`. */
  targetDirectory: Directory | null;
  skipAlreadyDated: boolean;
}

export interface MediaFile extends FileEntry {
  /** Lower case, without the dot. */
  extension: string;
  kind: 'photo' | 'video';
  nameAnalysis: NameAnalysis;
}

/** How an instant was converted to a wall-clock time. */
export interface ZoneConversion {
  origin: 'own_exif' | 'nearby_photo' | 'device';
  utcOffsetSeconds: number;
}

/** The date that one source gives for a file, before the user's offset. */
export interface SourceDate {
  source: DateSource;
  wallClock: WallClock;
  /** Fraction of a second in [0, 1); it orders files within one second. */
  fraction: number;
  precision: TimeUnit;
  /** Null when the source holds a wall-clock time already. */
  zoneConversion: ZoneConversion | null;
}

/** What a base name yields whatever the options are. */
export interface NameAnalysis {
  baseName: string;
  searchText: string;
  grammarDate: NameDate | null;
}

export interface ParsedName {
  baseName: string;
  nameDate: NameDate | null;
  /** The text of `nameDate`, or ''. */
  dateText: string;
  /** Set when the name has the layout that this app writes. */
  generatedParts: NameParts | null;
}

/** The parts of an old name that carry over into the new one. */
export interface NameParts {
  rest: string;
  /** A conflict number that follows the suffix, such as `_1`, or ''. */
  numberText: string;
}

export interface DatedFile {
  file: MediaFile;
  parsedName: ParsedName;
  /** The first valid date among the enabled sources. */
  sourceDate: SourceDate | null;
}

export type PlanStatus =
  'ready' | 'conflict' | 'unchanged' | 'no_date' | 'invalid';

export type InvalidReason =
  | { kind: 'too_many_characters'; characterCount: number }
  | { kind: 'too_many_bytes'; byteCount: number }
  | { kind: 'date_out_of_range' };

/** `clustered_mtime`: many files were modified within one minute of each other. */
export type PlanWarning = 'future_date' | 'clustered_mtime';

export interface PlanRow {
  file: MediaFile;
  status: PlanStatus;
  /** The winning source's date; null for `no_date`. */
  sourceDate: SourceDate | null;
  /** `sourceDate` plus the offset; null for `no_date`. */
  dateUsed: WallClock | null;
  /** Null for `no_date` and `invalid`; `file.name` for `unchanged`. */
  newName: string | null;
  invalidReason: InvalidReason | null;
  /** Set only on `ready` and `conflict` rows. */
  warning: PlanWarning | null;
}

export interface Plan {
  /** In new-name order, followed by the rows that have no new name. */
  rows: PlanRow[];
  statusCounts: Record<PlanStatus, number>;
  warningCounts: Record<PlanWarning, number>;
}
