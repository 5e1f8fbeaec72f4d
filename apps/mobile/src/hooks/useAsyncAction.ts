import { useRef, useState } from 'react';
import { useLocale } from '../locales/LocaleContext';
import type { MessageKey } from '../locales/messages';
import { describeError } from './describeError';

/** Stops an action whose failure is already on screen, so it gets no `errorMessage`. */
export class ReportedError extends Error {}

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier call is pending, so a double tap acts once. */
  runAction(...actionArguments: Arguments): void;
  isPending: boolean;
  error: unknown;
  errorMessage: string | null;
}

export function useAsyncAction<Arguments extends unknown[] = []>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  fallbackErrorKey?: MessageKey,
): AsyncAction<Arguments> {
  const { t } = useLocale();
  const isRunningRef = useRef(false);
  const [{ isPending, error }, setState] = useState<{ isPending: boolean; error?: unknown }>({
    isPending: false,
  });

  function finishAction(actionError?: unknown): void {
    isRunningRef.current = false;
    setState({
      isPending: false,
      error: actionError instanceof ReportedError ? undefined : actionError,
    });
  }

  return {
    isPending,
    error,
    errorMessage: error ? describeError(t, error, fallbackErrorKey) : null,
    runAction(...actionArguments) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setState({ isPending: true });
      action(...actionArguments).then(() => finishAction(), finishAction);
    },
  };
}
