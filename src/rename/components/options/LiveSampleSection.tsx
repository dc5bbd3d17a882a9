import { ScrollView } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Column';
import { useSampleRow } from '@/rename/hooks/useSampleRow';
import { describeSkip } from '@/rename/rowDescriptions';
import type { MediaFile, RenameOptions } from '@/rename/types';
import { StampedName } from '../StampedName';

interface Props {
  file: MediaFile | undefined;
  options: RenameOptions;
  hasNameError: boolean;
}

export function LiveSampleSection({ file, options, hasNameError }: Props) {
  const row = useSampleRow(file);
  const skipReason = row?.invalidReason
    ? describeSkip(row)
    : 'This file has no date';

  return (
    <ScrollView tabIndex={0} className="max-h-[50%] shrink-0 grow-0 bg-slab">
      <Column className="gap-0.5 py-3">
        <AppText variant="oldName" color="onSlabSoft" numberOfLines={1}>
          {file?.name}
        </AppText>
        {row?.newName && !hasNameError ? (
          <StampedName
            isOnSlab
            variant="sampleName"
            newName={row.newName}
            dateUsed={row.dateUsed}
            options={options}
          />
        ) : (
          <AppText color="onSlabSoft" className="min-h-6">
            {hasNameError
              ? 'No sample until the error is fixed'
              : row && skipReason}
          </AppText>
        )}
      </Column>
    </ScrollView>
  );
}
