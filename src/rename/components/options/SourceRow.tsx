import { clsx } from 'clsx';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SwitchRow } from '@/components/SwitchRow';
import { SOURCE_LABELS } from '@/rename/labels';
import type { DateSource } from '@/rename/types';

interface Props {
  source: DateSource;
  index: number;
  lastIndex: number;
  isEnabled: boolean;
  onEnabledChange: (isEnabled: boolean) => void;
  onMove: (newIndex: number) => void;
}

/** Moves by dragging its handle, or by a button for keyboards and screen readers. */
export function SourceRow({
  source,
  index,
  lastIndex,
  isEnabled,
  onEnabledChange,
  onMove,
}: Props) {
  const { label, description } = SOURCE_LABELS[source];
  const rowHeight = useSharedValue(1);
  const dragOffset = useSharedValue(0);
  const direction = index === 0 ? 'down' : 'up';

  const dragGesture = Gesture.Pan()
    // Activate before the enclosing scroll view does.
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      const height = rowHeight.get();
      dragOffset.set(
        clamp(translationY, -index * height, (lastIndex - index) * height),
      );
    })
    .onEnd(() => {
      scheduleOnRN(
        onMove,
        index + Math.round(dragOffset.get() / rowHeight.get()),
      );
    })
    .onFinalize(() => {
      dragOffset.set(0);
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
    zIndex: dragOffset.get() === 0 ? 0 : 1,
    opacity: dragOffset.get() === 0 ? 1 : 0.9,
  }));

  return (
    <Animated.View style={dragStyle}>
      <View
        onLayout={({ nativeEvent }) => rowHeight.set(nativeEvent.layout.height)}
        className={clsx(
          'flex-row border-rule bg-card',
          index > 0 && 'border-t',
        )}
      >
        <GestureDetector gesture={dragGesture}>
          <View
            testID={`drag-handle-${source}`}
            collapsable={false}
            className="min-w-12 flex-row items-center gap-1 pl-2 pr-3"
          >
            <Icon name="reorder-two" color="inkMuted" />
            <AppText variant="heading" color="accent">
              {index + 1}
            </AppText>
          </View>
        </GestureDetector>
        <SwitchRow
          label={label}
          description={description}
          isOn={isEnabled}
          onChange={onEnabledChange}
          className="flex-1"
        />
        <View className="justify-center">
          <IconButton
            icon={`arrow-${direction}`}
            label={`Move ${label} ${direction}`}
            onPress={() => onMove(index === 0 ? 1 : index - 1)}
          />
        </View>
      </View>
    </Animated.View>
  );
}
