import { PLAN_STATUS_LABELS, WARNING_LABELS } from '@/rename/labels';
import { describeSkip, describeSource } from '@/rename/rowDescriptions';
import type { PlanRow, RenameOptions } from '@/rename/types';
import { NameChange } from '../NameChange';

interface Props {
  row: PlanRow;
  options: RenameOptions;
}

export function PlannedChange({ row, options }: Props) {
  const warningText = row.warning
    ? ` · ${WARNING_LABELS[row.warning].label}`
    : '';
  return (
    <NameChange
      oldName={row.file.name}
      newName={row.newName}
      dateUsed={row.dateUsed}
      options={options}
      skipReason={describeSkip(row)}
      caption={describeSource(row, options) + warningText}
      status={PLAN_STATUS_LABELS[row.status]}
    />
  );
}
