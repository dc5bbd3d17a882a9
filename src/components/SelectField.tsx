import { useId, useRef, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { usePalette } from '@/design-system/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Choice<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** In a browser, the library's modal has no accessible name and no prop to set one. */
function labelEnclosingDialog(view: unknown) {
  if (Platform.OS === 'web' && view instanceof Element) {
    view.closest('[aria-modal]')?.setAttribute('aria-label', 'Choose one');
  }
}

function renderChoice({ label }: Choice<unknown>, isSelected = false) {
  return (
    <View
      ref={labelEnclosingDialog}
      accessible
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-12 flex-row items-center gap-2 px-4 py-2"
    >
      <AppText className="flex-1">{label}</AppText>
      {isSelected && <Icon name="checkmark" color="accent" />}
    </View>
  );
}

/** The library's trigger takes no role, so it is hidden and a button opens its list. */
export function SelectField<Value extends string>({
  label,
  choices,
  value,
  placeholder,
  onChange,
}: Props<Value>) {
  const palette = usePalette();
  const listId = useId();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choices.find((choice) => choice.value === value)?.label;

  return (
    <View>
      <View aria-hidden className="absolute inset-0 opacity-0 web:invisible">
        <Dropdown
          ref={dropdownRef}
          // The library writes an index into each item.
          data={choices.map((choice) => ({ ...choice }))}
          labelField="label"
          valueField="value"
          itemAccessibilityLabelField="none"
          value={value}
          onChange={(choice: Choice<Value>) => onChange(choice.value)}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          renderItem={renderChoice}
          mode="modal"
          autoScroll={false}
          inverted={false}
          flatListProps={{
            id: listId,
            role: 'radiogroup',
            accessibilityLabel: label,
          }}
          activeColor={palette.accentWash}
          backgroundColor={palette.scrim}
          containerStyle={{
            backgroundColor: palette.card,
            borderColor: palette.rule,
            borderRadius: 16,
            overflow: 'hidden',
          }}
        />
      </View>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-expanded={isOpen}
        aria-controls={listId}
        accessibilityHint={selectedLabel}
        onPress={() => dropdownRef.current?.open()}
        className="min-h-12 flex-row items-center gap-2 rounded-md border border-edge bg-card px-3 py-2 active:bg-band"
      >
        <AppText color={selectedLabel ? 'ink' : 'inkMuted'} className="flex-1">
          {selectedLabel ?? placeholder}
        </AppText>
        <Icon name="chevron-down" />
      </Pressable>
    </View>
  );
}
