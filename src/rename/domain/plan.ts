import { isInSupportedRange } from '@/dates/wallClock';
import { compareText } from '@/lib/compare';
import type {
  DatedFile,
  InvalidReason,
  Plan,
  PlanRow,
  RenameOptions,
} from '@/rename/types';
import { resolveConflicts } from './conflicts';
import { findLengthViolation, matchesIgnoringNumber } from './nameRules';
import { createNameBuilder, type NameBuilder } from './naming';
import { markWarnings } from './warnings';

export interface PlanInput {
  /** In the natural order of their names, which numbers conflicts of equal time. */
  datedFiles: readonly DatedFile[];
  options: RenameOptions;
  /** The name of every entry in the destination directory. */
  destinationNames: readonly string[];
  isInPlace: boolean;
  /** Unix time in milliseconds. */
  now: number;
}

function markInvalid(row: PlanRow, reason: InvalidReason | null): PlanRow {
  if (reason) {
    row.status = 'invalid';
    row.newName = null;
    row.invalidReason = reason;
  }
  return row;
}

function createRow(
  { file, parsedName, sourceDate }: DatedFile,
  nameBuilder: NameBuilder,
  { options, isInPlace }: PlanInput,
): PlanRow {
  const row: PlanRow = {
    file,
    status: 'unchanged',
    sourceDate,
    dateUsed: sourceDate && sourceDate.wallClock + options.offsetSeconds,
    newName: file.name,
    invalidReason: null,
    warning: null,
  };
  if (options.skipAlreadyDated && nameBuilder.startsWithFormat(parsedName))
    return row;
  if (!sourceDate || row.dateUsed === null)
    return { ...row, status: 'no_date', newName: null };
  if (!isInSupportedRange(row.dateUsed))
    return markInvalid(row, { kind: 'date_out_of_range' });

  const baseName = nameBuilder.buildBaseName(parsedName, sourceDate);
  const hasNewNameAlready =
    matchesIgnoringNumber(parsedName.baseName, baseName) &&
    file.name.endsWith(file.extension);
  if (isInPlace && hasNewNameAlready) return row;

  row.status = 'ready';
  row.newName = `${baseName}.${file.extension}`;
  return markInvalid(row, findLengthViolation(row.newName));
}

function compareRows(left: PlanRow, right: PlanRow): number {
  if (left.newName && right.newName)
    return compareText(left.newName, right.newName);
  return Number(!left.newName) - Number(!right.newName);
}

export function buildPlan(input: PlanInput): Plan {
  const nameBuilder = createNameBuilder(input.options);
  const rows = input.datedFiles.map((datedFile) =>
    createRow(datedFile, nameBuilder, input),
  );

  resolveConflicts(rows, input.destinationNames, input.isInPlace);
  for (const row of rows) {
    // A conflict number can push a name over the length limit.
    if (row.status === 'conflict' && row.newName)
      markInvalid(row, findLengthViolation(row.newName));
  }
  markWarnings(rows, input.now);

  const statusCounts = {
    ready: 0,
    conflict: 0,
    unchanged: 0,
    no_date: 0,
    invalid: 0,
  };
  const warningCounts = { future_date: 0, clustered_mtime: 0 };
  for (const row of rows) {
    statusCounts[row.status] += 1;
    if (row.warning) warningCounts[row.warning] += 1;
  }
  return { rows: rows.sort(compareRows), statusCounts, warningCounts };
}
