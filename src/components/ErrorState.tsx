import { getErrorCode } from '@/lib/appError';
import { getErrorMessage } from '@/lib/errorMessages';
import { Button } from './Button';
import { CenteredColumn } from './CenteredColumn';
import { StatusHeading } from './StatusHeading';

interface Props {
  title: string;
  query: { error: unknown; refetch: () => unknown };
  /** Offered in place of a retry when access has expired. */
  onPickDirectory?: () => void;
}

export function ErrorState({ title, query, onPickDirectory }: Props) {
  return (
    <CenteredColumn>
      <StatusHeading
        icon="alert"
        tone="danger"
        title={title}
        message={getErrorMessage(query.error)}
      />
      {onPickDirectory && getErrorCode(query.error) === 'access_expired' ? (
        <Button label="Choose folder" onPress={onPickDirectory} />
      ) : (
        <Button label="Try again" onPress={query.refetch} />
      )}
    </CenteredColumn>
  );
}
