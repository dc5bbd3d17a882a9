import type { ReactNode } from 'react';
import { CenteredColumn } from './CenteredColumn';
import type { IconName } from './Icon';
import { StatusHeading } from './StatusHeading';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ children, ...headingProps }: Props) {
  return (
    <CenteredColumn>
      <StatusHeading tone="quiet" {...headingProps} />
      {children}
    </CenteredColumn>
  );
}
