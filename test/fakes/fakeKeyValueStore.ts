import {createMemoryKeyValueStore} from '../../dev/standIns/memoryKeyValueStore';
import {createWriteControl} from './writeControl';

export const createFakeKeyValueStore = () => {
  const {startWrite, ...writeControl} = createWriteControl();
  const store = createMemoryKeyValueStore();
  return {
    ...writeControl,
    getItem: store.getItem,
    async setItem(key: string, value: string) {
      await startWrite();
      await store.setItem(key, value);
    },
  };
};
