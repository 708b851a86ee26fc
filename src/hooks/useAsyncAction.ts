import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  runAction: (...actionArguments: Arguments) => void;
  isRunning: boolean;
}

/** Ignores calls while `action` is running, so a double tap runs it once. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  handleError: (error: unknown) => void,
): AsyncAction<Arguments> {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch(handleError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning };
}
