import {createContext, useCallback, useEffect, useState} from 'react';
import type {Backup} from '../../lib/Domain/backup';
import type {IncomingFile} from '../../lib/Interfaces/Files';
import {useAsyncResult, type AsyncResult} from './useAsyncResult';
import {useRequiredContext} from './useRequiredContext';
import {useDependencies, useServices} from './useRuntime';

export const IncomingFileContext = createContext<IncomingFile | null>(null);

/** Returns the file that the user last opened with the app. */
export const useIncomingFile = (): IncomingFile | null => {
  const {incomingFiles} = useDependencies();
  const [file, setFile] = useState<IncomingFile | null>(null);
  useEffect(() => incomingFiles.subscribe(setFile), [incomingFiles]);
  return file;
};

export const useIncomingBackup = (): AsyncResult<Backup> => {
  const file = useRequiredContext(IncomingFileContext, 'IncomingFileContext');
  const {readBackup} = useServices();
  return useAsyncResult(
    useCallback(() => readBackup(file), [readBackup, file]),
  );
};
