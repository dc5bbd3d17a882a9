import type { PropsWithChildren } from 'react';
import { ScrollColumn } from './ScrollColumn';

export function CenteredColumn({ children }: PropsWithChildren) {
  return (
    <ScrollColumn className="grow justify-center gap-4 py-8">
      {children}
    </ScrollColumn>
  );
}
