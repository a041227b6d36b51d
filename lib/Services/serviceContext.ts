import type {Dependencies} from '../Interfaces/Dependencies';
import type {Database} from '../Interfaces/Repositories';
import type {Store} from '../State/store';

export interface ServiceContext extends Dependencies {
  store: Store;
  database: Database;
  /**
   * Runs mutations one at a time. A mutation reads the store, commits one
   * transaction, and then publishes the result to the store.
   */
  enqueueWrite: <Result>(mutation: () => Promise<Result>) => Promise<Result>;
}
