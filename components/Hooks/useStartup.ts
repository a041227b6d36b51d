import type {i18n as I18n} from 'i18next';
import {useEffect, useState} from 'react';
import {NewerSchemaError} from '../../lib/Interfaces/Repositories';
import {startRuntime, type Runtime} from '../../lib/Services/runtime';
import {useDependencies} from './useRuntime';

type Startup =
  | {status: 'loading'}
  | {status: 'failed'; cause: 'unreadableData' | 'newerData'; retry: () => void}
  | {status: 'ready'; runtime: Runtime};

export const useStartup = (i18n: I18n): Startup => {
  const dependencies = useDependencies();
  const [startup, setStartup] = useState<Startup>({status: 'loading'});
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const pendingRuntime = startRuntime(dependencies, i18n).then(
      runtime => {
        setStartup({status: 'ready', runtime});
        return runtime;
      },
      (error: unknown) => {
        console.warn('Loading the database failed', error);
        setStartup({
          status: 'failed',
          cause:
            error instanceof NewerSchemaError ? 'newerData' : 'unreadableData',
          retry: () => {
            setStartup({status: 'loading'});
            setAttemptIndex(attemptIndex + 1);
          },
        });
        return null;
      },
    );
    return () => {
      pendingRuntime.then(runtime => runtime?.stop());
    };
  }, [dependencies, i18n, attemptIndex]);

  return startup;
};
