import { View } from 'react-native';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { NameChange } from '@/rename/components/NameChange';
import { SOURCE_LABELS } from '@/rename/labels';
import type { RenameOptions } from '@/rename/types';
import { ITEM_STATUS_LABELS } from '../batchDescriptions';
import type { BatchItem } from '../types';

interface Props {
  item: BatchItem;
  options: RenameOptions;
}

export function ItemRow({ item, options }: Props) {
  const sourceText =
    item.dateSource === 'none'
      ? ''
      : `From ${SOURCE_LABELS[item.dateSource].noun}`;
  return (
    <View accessible className="flex-row p-3">
      <NameChange
        oldName={item.originalName}
        newName={item.newName}
        dateUsed={item.dateUsed}
        options={options}
        skipReason="Kept its name"
        caption={item.error ? ERROR_MESSAGES[item.error] : sourceText}
        status={ITEM_STATUS_LABELS[item.status]}
      />
    </View>
  );
}
