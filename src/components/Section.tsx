import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props) {
  return (
    <View className="gap-3">
      <AppText variant="heading" headingLevel={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
