import type { KeyValueStore } from './keyValueStore';
import { isOfLaterVersion, salvage, seal, unseal } from './sealedText';

// Every value is kept twice, so damage to one copy loses nothing.
const SPARE = 'spare/';
const DAMAGED = 'damaged/';

const nameOf = (key: string): string => key.replace(/^(spare|damaged\/\d+)\//, '');

export const keysUnder = (keys: readonly string[], prefix: string): string[] =>
    keys.filter(key => nameOf(key).startsWith(prefix));

export const isDamagedCopy = (key: string): boolean => key.startsWith(DAMAGED);

export const namesIn = (keys: readonly string[]): string[] => [
    ...new Set(keys.filter(key => !isDamagedCopy(key)).map(nameOf)),
];

export const writeMirrored = (
    storage: KeyValueStore,
    values: Iterable<[string, readonly unknown[]]>,
): Promise<void> => {
    const entries: Record<string, string> = {};
    for (const [name, items] of values) {
        const text = seal(items);
        // The spare goes first, or a kill between the two would leave a deleted note in it for good.
        entries[SPARE + name] = text;
        entries[name] = text;
    }
    return storage.setMany(entries);
};

/** Picks, from whatever could be salvaged, the items that are fit to use. */
type Sift<Item> = (salvaged: unknown[]) => Item[];

interface Reading<Item> {
    items: Item[];
    /** Both copies were damaged, so `items` is only what could be salvaged. */
    incomplete: boolean;
}

const recover = async <Item>(storage: KeyValueStore, name: string, sift: Sift<Item>): Promise<Reading<Item>> => {
    const copies = await storage.getMany([name, SPARE + name]);
    const spare = unseal(copies[SPARE + name]) as Item[] | null;
    const damaged = (spare ? [copies[name]] : Object.values(copies)).filter(text => typeof text === 'string');
    if (!spare && damaged.some(isOfLaterVersion)) {
        throw new Error(`${name} was stored by a later version of the app.`);
    }
    const items = spare ?? sift(salvage(damaged));
    if (spare || damaged.length > 0) {
        try {
            const kept = (await storage.getAllKeys()).filter(key => isDamagedCopy(key) && nameOf(key) === name).length;
            await storage.setMany(
                Object.fromEntries(damaged.map((text, n) => [`${DAMAGED}${kept + n}/${name}`, text])),
            );
            await writeMirrored(storage, [[name, items]]);
        } catch {
            // A full disk must not stop the reading. The repair is tried again at the next start.
        }
    }
    return { items, incomplete: !spare && damaged.length > 0 };
};

/** Reads each name, mending a damaged value from its spare and keeping the damaged copy. */
export const readMirrored = async <Item>(
    storage: KeyValueStore,
    names: string[],
    sift: Sift<Item>,
): Promise<Map<string, Reading<Item>>> => {
    const texts = await storage.getMany(names);
    const readings = new Map<string, Reading<Item>>();
    for (const name of names) {
        const items = unseal(texts[name]) as Item[] | null;
        readings.set(name, items ? { items, incomplete: false } : await recover(storage, name, sift));
    }
    return readings;
};
