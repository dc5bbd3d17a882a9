import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { TimeUnit } from '@/dates/wallClock';
import type { Directory } from '@/files/types';
import type { Settings } from '@/settings/types';
import { DEFAULT_OPTIONS } from '../domain/defaultOptions';
import { splitOffset, sumOffset, type OffsetText } from '../domain/offset';
import type { MediaFile, RenameOptions } from '../types';

/** A default plus exceptions, so that no change iterates over every file. */
export interface Selection {
  isSelectedByDefault: boolean;
  exceptions: ReadonlySet<MediaFile>;
}

interface RenameFlow {
  directory: Directory | null;
  /** Incremented whenever a directory is opened. */
  flowNumber: number;
  /** Incremented whenever `selection` or `options` changes. */
  revision: number;
  selection: Selection;
  options: RenameOptions;
  offsetText: OffsetText;
  appliedDefaults: Partial<RenameOptions>;
}

export const useRenameFlow = create<RenameFlow>(() => ({
  directory: null,
  flowNumber: 0,
  revision: 0,
  selection: { isSelectedByDefault: true, exceptions: new Set() },
  options: DEFAULT_OPTIONS,
  offsetText: splitOffset(0),
  appliedDefaults: {},
}));

function reviseFlow(getChanges: (flow: RenameFlow) => Partial<RenameFlow>) {
  useRenameFlow.setState((flow) => ({
    ...getChanges(flow),
    revision: flow.revision + 1,
  }));
}

export function isSelected(selection: Selection, file: MediaFile): boolean {
  return selection.isSelectedByDefault !== selection.exceptions.has(file);
}

export function countSelected(
  { isSelectedByDefault, exceptions }: Selection,
  fileCount: number,
): number {
  return isSelectedByDefault ? fileCount - exceptions.size : exceptions.size;
}

export function setAllSelected(isSelectedByDefault: boolean): void {
  reviseFlow(() => ({
    selection: { isSelectedByDefault, exceptions: new Set() },
  }));
}

export function setFilesSelected(
  files: readonly MediaFile[],
  areSelected: boolean,
): void {
  reviseFlow(({ selection }) => {
    const exceptions = new Set(selection.exceptions);
    for (const file of files) {
      if (areSelected === selection.isSelectedByDefault)
        exceptions.delete(file);
      else exceptions.add(file);
    }
    return { selection: { ...selection, exceptions } };
  });
}

export function updateOptions(changes: Partial<RenameOptions>): void {
  reviseFlow(({ options, offsetText }) => ({
    options: { ...options, ...changes },
    offsetText:
      changes.offsetSeconds === undefined
        ? offsetText
        : splitOffset(changes.offsetSeconds),
  }));
}

export function setOffsetField(unit: TimeUnit, text: string): void {
  reviseFlow((flow) => {
    const offsetText = { ...flow.offsetText, [unit]: text };
    return {
      offsetText,
      options: { ...flow.options, offsetSeconds: sumOffset(offsetText) },
    };
  });
}

/** Options other than the offset carry over, until the default settings change. */
export function startFlow(
  directory: Directory,
  selectsAll: boolean,
  settings: Settings,
): void {
  const defaults: Partial<RenameOptions> = {
    mode: settings.defaultMode,
    format: settings.defaultFormat,
    yearDigits: settings.defaultYearDigits,
    skipAlreadyDated: settings.skipAlreadyDated,
  };
  const { flowNumber, appliedDefaults } = useRenameFlow.getState();
  if (!shallow(defaults, appliedDefaults)) updateOptions(defaults);
  updateOptions({ offsetSeconds: 0 });
  setAllSelected(selectsAll);
  useRenameFlow.setState({
    directory,
    flowNumber: flowNumber + 1,
    appliedDefaults: defaults,
  });
}
