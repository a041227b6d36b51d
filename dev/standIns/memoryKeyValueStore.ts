import type {KeyValueStore} from '../../lib/Interfaces/KeyValueStore';

export const createMemoryKeyValueStore = (): KeyValueStore => {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
};
