import bundled from '../../../blocklist/compiled/bundled.json';
import { type BuiltInList, type ListRules, openBuiltInList } from './builtInList';

export const BUNDLED_LIST_EDITION: Pick<ListRules, 'size' | 'date' | 'credits'> = {
    size: bundled.rules.size,
    date: bundled.rules.date,
    credits: bundled.rules.credits,
};

let opened: BuiltInList | undefined;

/** The built-in list inside the JavaScript bundle, for the phone. It is decoded at the first lookup. */
export const bundledList: BuiltInList = host => {
    opened ??= openBuiltInList(
        Uint8Array.from(atob(bundled.index), character => character.charCodeAt(0)).buffer,
        bundled.rules as ListRules,
    );
    return opened(host);
};
