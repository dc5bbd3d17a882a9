import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { setFilesSelected } from '@/rename/hooks/useRenameFlow';
import { explainRow } from '@/rename/rowDescriptions';
import type { PlanRow, RenameOptions } from '@/rename/types';
import { Thumbnail } from '../Thumbnail';
import { PlannedChange } from './PlannedChange';
import { SourceDateRow } from './SourceDateRow';

interface Props {
  row: PlanRow;
  options: RenameOptions;
  onClose: () => void;
}

export function RowDetailsSheet({ row, options, onClose }: Props) {
  function excludeFile() {
    setFilesSelected([row.file], false);
    onClose();
  }

  return (
    <Sheet title="Details" onClose={onClose}>
      <Thumbnail file={row.file} isLarge />
      <View className="flex-row">
        <PlannedChange row={row} options={options} />
      </View>
      <Card>
        {options.sourceOrder.map((source, index) => (
          <SourceDateRow
            key={source}
            row={row}
            source={source}
            isEnabled={options.sourcesEnabled[source]}
            hasDivider={index > 0}
          />
        ))}
      </Card>
      <AppText color="inkSoft">{explainRow(row, options).join(' ')}</AppText>
      <Button label="Leave out" variant="secondary" onPress={excludeFile} />
    </Sheet>
  );
}
