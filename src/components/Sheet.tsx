import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScrollColumn } from './ScrollColumn';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 bg-scrim"
        style={{ paddingTop: insets.top }}
      >
        <View
          className="min-h-8 grow"
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <View
          className="w-full max-w-column shrink self-center rounded-t-xl border-t border-rule bg-page"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center py-2 pl-4 pr-1">
            <AppText variant="title" headingLevel={2} className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollColumn className="gap-3 pb-4">{children}</ScrollColumn>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
