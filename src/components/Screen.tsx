import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Column } from './Column';
import { Hint } from './Hint';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** The consequence of the footer's action, or why it is disabled. */
  footerNote?: string | null;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  footerNote,
  footer,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        className="border-b border-rule bg-band"
        style={{ paddingTop: insets.top }}
      >
        <Column className="min-h-16 flex-row items-center py-2">
          {onBack && (
            <View className="-ml-3">
              <IconButton icon="chevron-back" label="Back" onPress={onBack} />
            </View>
          )}
          <View className="flex-1">
            <AppText variant="title" headingLevel={1}>
              {title}
            </AppText>
            {subtitle && <Hint numberOfLines={2}>{subtitle}</Hint>}
          </View>
        </Column>
      </View>

      <View
        className="flex-1"
        style={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        {children}
      </View>

      {footer && (
        <View
          className="border-t border-rule bg-band"
          style={{ paddingBottom: insets.bottom }}
        >
          <Column className="gap-2 py-3">
            {footerNote && (
              <Hint color="inkSoft" className="text-center">
                {footerNote}
              </Hint>
            )}
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
