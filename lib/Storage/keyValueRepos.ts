import type {ZodType} from 'zod';
import {noteDraftSchema, settingsSchema} from '../Domain/schemas';
import type {KeyValueStore} from '../Interfaces/KeyValueStore';
import type {DraftRepo, SettingsRepo} from '../Interfaces/Repositories';

interface JsonRepo<Value> {
  load(): Promise<Value | null>;
  save(value: Value | null): Promise<void>;
}

const createJsonRepo = <Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): JsonRepo<Value> => ({
  async load() {
    const json = await store.getItem(key);
    return json === null ? null : schema.nullable().parse(JSON.parse(json));
  },
  save: value => store.setItem(key, JSON.stringify(value)),
});

export const createSettingsRepo = (store: KeyValueStore): SettingsRepo =>
  createJsonRepo(store, 'settings.v1', settingsSchema);

export const createDraftRepo = (store: KeyValueStore): DraftRepo =>
  createJsonRepo(store, 'noteDraft.v1', noteDraftSchema);
