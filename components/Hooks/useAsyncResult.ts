import {useEffect, useState} from 'react';

export type AsyncResult<Value> =
  | {status: 'pending'}
  | {status: 'failed'; error: unknown; retry: () => void}
  | {status: 'ready'; value: Value};

/** Runs `task` whenever its identity changes. The result of an earlier task is never returned. */
export const useAsyncResult = <Value>(
  task: () => Promise<Value>,
): AsyncResult<Value> => {
  const [settled, setSettled] = useState<{
    task: typeof task;
    result: AsyncResult<Value>;
  } | null>(null);
  const isSettled = settled?.task === task;

  useEffect(() => {
    if (isSettled) {
      return;
    }
    let isCurrent = true;
    const settleTask = (result: AsyncResult<Value>): void => {
      if (isCurrent) {
        setSettled({task, result});
      }
    };
    task().then(
      value => settleTask({status: 'ready', value}),
      error =>
        settleTask({status: 'failed', error, retry: () => setSettled(null)}),
    );
    return () => {
      isCurrent = false;
    };
  }, [task, isSettled]);

  return isSettled ? settled.result : {status: 'pending'};
};
