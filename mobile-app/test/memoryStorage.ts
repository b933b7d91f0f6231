import type { KeyValueStorage } from '@/stores/persisted';

export function memoryStorage(items = new Map<string, string>()) {
    const storage: KeyValueStorage = {
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        removeItem: async (key) => void items.delete(key),
    };
    return { ...storage, items };
}
