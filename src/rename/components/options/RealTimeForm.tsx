import { useState } from 'react';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Hint';
import { TextField } from '@/components/TextField';
import { formatWallClock, type WallClock } from '@/dates/wallClock';
import { calculateCorrection, describeOffset } from '@/rename/domain/offset';
import { updateOptions } from '@/rename/hooks/useRenameFlow';

interface Props {
  recordedTime: WallClock;
  onDone: () => void;
}

export function RealTimeForm({ recordedTime, onDone }: Props) {
  const [text, setText] = useState(formatWallClock(recordedTime));
  const { offsetSeconds, error } = calculateCorrection(recordedTime, text);

  function applyOffset() {
    if (offsetSeconds === null) return;
    updateOptions({ offsetSeconds });
    onDone();
  }

  return (
    <>
      <TextField
        label="When it was really taken"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={applyOffset}
      />
      <Hint>
        The file says {formatWallClock(recordedTime)}.
        {offsetSeconds ? ` Your time is ${describeOffset(offsetSeconds)}.` : ''}
      </Hint>
      <Button
        label="Use this offset"
        isDisabled={error !== null}
        onPress={applyOffset}
      />
    </>
  );
}
