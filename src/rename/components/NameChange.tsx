import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Hint } from '@/components/Hint';
import { Icon } from '@/components/Icon';
import { StatusBadge } from '@/components/StatusBadge';
import type { WallClock } from '@/dates/wallClock';
import type { StatusLabel } from '@/design-system/tones';
import type { RenameOptions } from '../types';
import { StampedName } from './StampedName';

interface Props {
  oldName: string;
  newName: string | null;
  dateUsed: WallClock | null;
  options: RenameOptions;
  /** Shown when there is no new name. */
  skipReason: string;
  caption: string;
  status: StatusLabel;
}

/** Three lines: the old name, the new name, and a caption with the status. */
export function NameChange({
  oldName,
  newName,
  dateUsed,
  options,
  skipReason,
  caption,
  status,
}: Props) {
  return (
    <View className="flex-1 gap-1">
      <AppText variant="oldName" color="inkMuted">
        {oldName}
      </AppText>
      <View className="flex-row gap-1">
        <View className="pt-0.5">
          <Icon name="return-down-forward" size={14} color="inkMuted" />
        </View>
        <View className="flex-1">
          {newName ? (
            <StampedName
              newName={newName}
              dateUsed={dateUsed}
              options={options}
            />
          ) : (
            <Hint color="inkSoft">{skipReason}</Hint>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Hint>{caption}</Hint>
        <StatusBadge {...status} />
      </View>
    </View>
  );
}
