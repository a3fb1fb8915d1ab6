import { useRef, useState } from 'react';

/** Tracks an operation that resolves to whether it succeeded. A call during another is ignored. */
export function useOperation() {
  const [hasFailed, setHasFailed] = useState(false);
  const isRunningRef = useRef(false);

  async function runOperation(startOperation: () => Promise<boolean>, onSuccess?: () => void) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    const isSuccessful = await startOperation();
    isRunningRef.current = false;
    setHasFailed(!isSuccessful);
    if (isSuccessful) onSuccess?.();
  }

  return { hasFailed, runOperation, clearFailure: () => setHasFailed(false) };
}
