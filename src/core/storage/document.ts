import type { ZodType } from 'zod';
import { createInTurn } from './inTurn';
import type { KeyValueStore } from './keyValueStore';
import { keysUnder, readMirrored, writeMirrored } from './mirror';

/** One small value that stays on this device, with the same versioning and repair as the records. */
export interface StoredDocument<Value> {
    get(): Value;
    /** Resolves once the new value is durable. If the write fails, the old value stays. */
    update(change: (current: Value) => Value): Promise<Value>;
    clear(): Promise<void>;
}

export const documentKey = (name: string): string => `documents/${name}.json`;

export const openDocument = async <Value>(
    storage: KeyValueStore,
    name: string,
    schema: ZodType<Value>,
    initial: Value,
): Promise<StoredDocument<Value>> => {
    const key = documentKey(name);
    const inTurn = createInTurn();
    const readings = await readMirrored(storage, [key], items => items.filter(item => schema.safeParse(item).success));
    let value = schema.safeParse(readings.get(key)?.items[0]).data ?? initial;

    return {
        get: () => value,
        update: change =>
            inTurn(async () => {
                const next = change(value);
                if (next !== value) {
                    await writeMirrored(storage, [[key, [schema.parse(next)]]]);
                    value = next;
                }
                return value;
            }),
        clear: () =>
            inTurn(async () => {
                await storage.removeMany(keysUnder(await storage.getAllKeys(), key));
                value = initial;
            }),
    };
};
