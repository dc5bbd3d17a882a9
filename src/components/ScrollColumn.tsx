import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Column } from './Column';

interface Props {
  className?: string;
  children: ReactNode;
}

export function ScrollColumn({ className = 'gap-6 py-4', children }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      tabIndex={0}
    >
      <Column className={className}>{children}</Column>
    </ScrollView>
  );
}
