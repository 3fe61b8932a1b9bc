import type { KeyValueStorage } from '../platform/storage';

/** One JSON object under one key of the key-value storage. */
export interface JsonStorage<Value> {
  /** A property that is not stored has its default value. */
  load(): Promise<Value>;
  save(value: Value): Promise<void>;
  clear(): Promise<void>;
}

export function createJsonStorage<Value extends object>(
  keyValueStorage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): JsonStorage<Value> {
  return {
    async load() {
      const json = await keyValueStorage.getItem(key);
      return { ...defaultValue, ...JSON.parse(json ?? '{}') };
    },
    save: value => keyValueStorage.setItem(key, JSON.stringify(value)),
    clear: () => keyValueStorage.removeItem(key),
  };
}
