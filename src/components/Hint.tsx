import type { ComponentProps } from 'react';
import { AppText } from './AppText';

/** Secondary text under or beside a control. */
export function Hint(props: ComponentProps<typeof AppText>) {
  return <AppText variant="detail" color="inkMuted" {...props} />;
}
