import { useMemo, useState } from 'react';
import { PLAN_STATUS_LABELS, WARNING_LABELS } from '../labels';
import type { Plan, PlanStatus, PlanWarning } from '../types';

type RowFilter = PlanStatus | PlanWarning;

const FILTER_LABELS = { ...PLAN_STATUS_LABELS, ...WARNING_LABELS };
const FILTERS = Object.keys(FILTER_LABELS) as RowFilter[];

/** One pill for each status and warning that occurs, and the rows that they select. */
export function useRowFilter({ rows, statusCounts, warningCounts }: Plan) {
  const [chosenFilter, setChosenFilter] = useState<RowFilter | null>(null);
  const counts = { ...statusCounts, ...warningCounts };
  const activeFilter =
    chosenFilter && counts[chosenFilter] > 0 ? chosenFilter : null;

  const visibleRows = useMemo(
    () =>
      activeFilter
        ? rows.filter(
            (row) =>
              row.status === activeFilter || row.warning === activeFilter,
          )
        : rows,
    [rows, activeFilter],
  );
  const pills = FILTERS.filter((filter) => counts[filter] > 0).map(
    (filter) => ({
      label: FILTER_LABELS[filter].label,
      tone: FILTER_LABELS[filter].tone,
      count: counts[filter],
      isActive: filter === activeFilter,
      onToggle: () => setChosenFilter(filter === activeFilter ? null : filter),
    }),
  );
  return { visibleRows, pills };
}
