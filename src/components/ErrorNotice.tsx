import { getErrorCode, type ErrorCode } from '@/lib/appError';
import { getErrorMessage } from '@/lib/errorMessages';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  /** Names the directory on the picker button, where the screen involves two. */
  directoryName?: string;
  /** Offered when access was denied or has expired. */
  onPickDirectory: () => void;
}

export function ErrorNotice({ error, directoryName, onPickDirectory }: Props) {
  if (!error) return null;

  const pickerLabels: Partial<Record<ErrorCode, string>> = {
    access_expired: directoryName
      ? `Choose ${directoryName} again`
      : 'Choose again',
    access_denied: 'Retry',
  };
  const label = pickerLabels[getErrorCode(error)];
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={label ? { label, onPress: onPickDirectory } : undefined}
    />
  );
}
