import { AppText, type TextVariant } from '@/components/AppText';
import type { WallClock } from '@/dates/wallClock';
import { splitAroundDate } from '../domain/pattern';
import type { RenameOptions } from '../types';

interface Props {
  newName: string;
  dateUsed: WallClock | null;
  options: RenameOptions;
  variant?: TextVariant;
  isOnSlab?: boolean;
}

/** A new name with its date highlighted. */
export function StampedName({
  newName,
  dateUsed,
  options,
  variant = 'name',
  isOnSlab,
}: Props) {
  const { before, dateText, after } = splitAroundDate(
    newName,
    dateUsed,
    options,
  );
  return (
    <AppText variant={variant} color={isOnSlab ? 'onSlab' : 'ink'}>
      {before}
      <AppText variant={variant} color={isOnSlab ? 'stamp' : 'accent'}>
        {dateText}
      </AppText>
      {after}
    </AppText>
  );
}
