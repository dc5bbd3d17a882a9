import { AppError } from '@/lib/appError';

export const FAULT_KINDS = ['throwBefore', 'throwAfter', 'crash'] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** Counts the calls to storage and History together, from 1. */
  callNumber: number;
}

/**
 * Runs `operation` on a new app process in which `fault` occurs. After a crash no
 * call returns or takes effect. Resolves to whether `callNumber` was reached.
 */
export async function runWithFault(fixture, fault: Fault, operation) {
  let callCount = 0;
  let hasCrashed = false;
  let reportCrash;
  const crash = new Promise((resolve) => {
    reportCrash = resolve;
  });
  const neverSettled = new Promise(() => {});

  async function interceptCall(call, errorCode) {
    if (hasCrashed) return neverSettled;
    callCount += 1;
    if (callCount !== fault.callNumber) return call();

    hasCrashed = fault.kind === 'crash';
    if (fault.kind !== 'throwBefore') await call().catch(() => {});
    if (!hasCrashed)
      throw new AppError(errorCode, `fault at call ${callCount}`);
    reportCrash();
    return neverSettled;
  }

  function wrapBoundary(boundary, errorCode = 'io_failed') {
    return new Proxy(boundary, {
      get: (methods, key) =>
        typeof methods[key] === 'function'
          ? (...parameters) =>
              interceptCall(() => methods[key](...parameters), errorCode)
          : methods[key],
    });
  }

  const completion = operation(fixture.launchApp(wrapBoundary).engine).catch(
    (error) => {
      if (!(error instanceof AppError)) throw error;
    },
  );
  await Promise.race([completion, crash]);
  // Wait for calls that began before the crash.
  await new Promise(setImmediate);
  return callCount >= fault.callNumber;
}
