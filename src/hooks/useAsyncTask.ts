import { useRef, useState } from 'react';

export interface AsyncTask {
  status: 'idle' | 'running' | 'succeeded' | 'failed';
  /** Does nothing while an earlier operation is running. */
  runTask(operation: () => Promise<unknown>): void;
  resetStatus(): void;
}

export function useAsyncTask(): AsyncTask {
  const [status, setStatus] = useState<AsyncTask['status']>('idle');
  const isRunningRef = useRef(false);

  async function runTask(operation: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('running');
    try {
      await operation();
      setStatus('succeeded');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return { status, runTask, resetStatus: () => setStatus('idle') };
}
