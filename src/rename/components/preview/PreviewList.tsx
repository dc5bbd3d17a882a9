import { useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { formatNumber } from '@/lib/format';
import { countRunnableRows } from '@/rename/domain/planRules';
import type { Preview } from '@/rename/domain/preview';
import { useRowFilter } from '@/rename/hooks/useRowFilter';
import { MODE_LABELS } from '@/rename/labels';
import type { PlanRow } from '@/rename/types';
import { Thumbnail } from '../Thumbnail';
import { FilterPill } from './FilterPill';
import { PlannedChange } from './PlannedChange';
import { PreviewNotices } from './PreviewNotices';
import { RowDetailsSheet } from './RowDetailsSheet';

interface Props {
  preview: Preview;
}

export function PreviewList({ preview }: Props) {
  const { rows, options } = preview;
  const { visibleRows, pills } = useRowFilter(preview);
  const [openRow, setOpenRow] = useState<PlanRow | null>(null);

  const renderRow = useCallback(
    (row: PlanRow) => (
      <Pressable
        role="button"
        onPress={() => setOpenRow(row)}
        className="flex-row gap-2 py-3 pl-3 pr-2 active:bg-band"
      >
        <Thumbnail file={row.file} />
        <PlannedChange row={row} options={options} />
      </Pressable>
    ),
    [options],
  );

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="images-outline"
        title="Every file is left out."
        message="Go back to select files again."
      />
    );
  }

  const header = (
    <>
      <View>
        <AppText aria-live="polite" color="inkSoft">
          <AppText variant="count">
            {formatNumber(countRunnableRows(preview))}
          </AppText>
          {` of ${formatNumber(rows.length)} will be ${MODE_LABELS[options.mode].participle}`}
        </AppText>
        <View className="flex-row flex-wrap gap-x-2">
          {pills.map((pill) => (
            <FilterPill key={pill.label} {...pill} />
          ))}
        </View>
      </View>
      <PreviewNotices preview={preview} />
    </>
  );
  return (
    <>
      <CardList items={visibleRows} renderRow={renderRow} header={header} />
      {openRow && (
        <RowDetailsSheet
          row={openRow}
          options={options}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}
