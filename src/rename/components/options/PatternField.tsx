import { useRef } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Hint } from '@/components/Hint';
import { TextField } from '@/components/TextField';
import {
  formatWithOptions,
  SAMPLE_TIME,
  TOKEN_FIELDS,
} from '@/rename/domain/pattern';
import { sortsByDate } from '@/rename/domain/validation';
import { updateOptions, useRenameFlow } from '@/rename/hooks/useRenameFlow';

interface Props {
  error: string | null;
}

export function PatternField({ error }: Props) {
  const options = useRenameFlow((flow) => flow.options);
  const pattern = options.customPattern;
  // Counted from the end, because typing at the caret does not change that distance.
  const charactersAfterCaret = useRef(0);

  function insertToken(token: string) {
    const index = Math.max(pattern.length - charactersAfterCaret.current, 0);
    updateOptions({
      customPattern: pattern.slice(0, index) + token + pattern.slice(index),
    });
  }

  return (
    <>
      <TextField
        label="Pattern"
        value={pattern}
        error={error}
        onChangeText={(customPattern) => updateOptions({ customPattern })}
        onSelectionChange={({ nativeEvent }) => {
          const { length } = useRenameFlow.getState().options.customPattern;
          charactersAfterCaret.current = Math.max(
            length - nativeEvent.selection.end,
            0,
          );
        }}
      />
      {!error && (
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Hint>Sample</Hint>
          <AppText variant="name" color="accent">
            {formatWithOptions(options, SAMPLE_TIME)}
          </AppText>
        </View>
      )}
      {!error && !sortsByDate(options) && (
        <Hint color="caution">
          These names will not sort by date. For that, put the year first, then
          month, day and time.
        </Hint>
      )}
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(TOKEN_FIELDS).map(([token, field]) => (
          <Pressable
            key={token}
            role="button"
            aria-label={`Insert ${token} ${field}`}
            onPress={() => insertToken(token)}
            className="min-h-12 min-w-16 items-center justify-center rounded-md border border-rule bg-card px-2 active:bg-band"
          >
            <AppText variant="name">{token}</AppText>
            <Hint>{field}</Hint>
          </Pressable>
        ))}
      </View>
    </>
  );
}
