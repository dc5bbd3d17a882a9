import { skipToken, useQuery } from '@tanstack/react-query';
import { cacheKeys } from '@/lib/cacheKeys';
import { getErrorMessage } from '@/lib/errorMessages';
import { useServices } from '@/services/useServices';
import { validateOffsetField } from '../domain/offset';
import { validateOptions } from '../domain/validation';
import { useRenameFlow } from './useRenameFlow';

/** Validates the current options, including access to the target directory. */
export function useOptionErrors() {
  const { fileStore } = useServices();
  const { options, offsetText } = useRenameFlow();
  const target = options.mode === 'overwrite' ? null : options.targetDirectory;
  const targetAccess = useQuery({
    queryKey: [...cacheKeys.targetAccess, target?.uri],
    queryFn: target
      ? () => fileStore.requestAccess(target).then(() => true)
      : skipToken,
  });

  const errors = validateOptions(options);
  const hasNameError = Boolean(
    errors.customPattern ?? errors.prefix ?? errors.suffix,
  );
  const hasFieldError =
    hasNameError || Object.values(offsetText).some(validateOffsetField);
  const blockingReasons = [
    errors.sources,
    hasFieldError && 'Correct the field marked in red to continue.',
    errors.targetDirectory,
    targetAccess.isError && 'Choose the target folder again to continue.',
  ];

  return {
    errors,
    hasNameError,
    targetAccessError:
      targetAccess.error && getErrorMessage(targetAccess.error),
    blockingReason: blockingReasons.find(
      (reason) => typeof reason === 'string',
    ),
  };
}
