import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Checkable } from '@/components/Checkable';
import { CheckboxMark } from '@/components/CheckboxMark';
import { Column } from '@/components/Column';
import { Hint } from '@/components/Hint';
import { formatNumber } from '@/lib/format';
import { setAllSelected } from '@/rename/hooks/useRenameFlow';

interface Props {
  selectedCount: number;
  totalCount: number;
  skippedText: string | null;
}

export function SelectAllRow({
  selectedCount,
  totalCount,
  skippedText,
}: Props) {
  const areAllSelected = selectedCount === totalCount;
  const isChecked =
    selectedCount > 0 && !areAllSelected ? 'mixed' : areAllSelected;
  const countText = `${formatNumber(selectedCount)} of ${formatNumber(totalCount)} selected`;

  return (
    <View className="border-b border-rule">
      <Column>
        <Checkable
          role="checkbox"
          label="Select all"
          description={`${countText}. ${skippedText ?? ''}`}
          isChecked={isChecked}
          onToggle={() => setAllSelected(!areAllSelected)}
          className="flex-row items-center gap-3 py-2 pr-3 active:opacity-70"
        >
          <View className="flex-1">
            <AppText variant="action">Select all</AppText>
            <View className="flex-row flex-wrap gap-x-3">
              <Hint color="inkSoft">{countText}</Hint>
              {skippedText && <Hint>{skippedText}</Hint>}
            </View>
          </View>
          <CheckboxMark isChecked={isChecked} />
        </Checkable>
      </Column>
    </View>
  );
}
