/** Durable text by key: AsyncStorage on the phone, `storage.local` in a browser. Each single key is written whole. */
export interface KeyValueStore {
    getAllKeys(): Promise<readonly string[]>;
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    setMany(entries: Record<string, string>): Promise<void>;
    removeMany(keys: string[]): Promise<void>;
}
