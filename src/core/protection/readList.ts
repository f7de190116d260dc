import * as z from 'zod';
import { parseListText } from '../domains/listText';
import { LIMITS } from '../records/vocabulary';
import { namesSites, optionsInLines, readLeechBlock } from './leechBlock';
import { isSite, type ListItem } from './listItems';

export const MAX_LIST_MEGABYTES = 20;
export const MAX_LIST_BYTES = MAX_LIST_MEGABYTES * 1024 * 1024;

// Room for a hosts file's addresses and comments. Counting stops there, so a huge list is refused without being parsed.
const MOST_WORDS = 10 * LIMITS.rules;
// LeechBlock's JSON counts wherever it starts: read as plain text, its exceptions and disabled sets would be lost.
const MEANT_AS_JSON = /^\{|^\[\s*["{[\]]|"sites\d+"\s*:/;

export type ListRefusal = 'too-large' | 'too-many' | 'unknown-json' | 'nothing';

export interface SiteList {
    items: ListItem[];
    /** The source could block by time of day, which a rule cannot. */
    hadSchedules: boolean;
}

type ReadList = SiteList | { refusal: ListRefusal };

const jsonListSchema = z.union([z.array(z.string()), z.record(z.string(), z.unknown())]);

const hasTooManyWords = (text: string): boolean => {
    const wordOrLineEnd = /[^\s,;"']+|\r\n?|\n/g;
    let count = 0;
    while (count <= MOST_WORDS && wordOrLineEnd.test(text)) {
        count++;
    }
    return count > MOST_WORDS;
};

const readPlain = (text: string): ReadList => {
    const { entries, bad } = parseListText(text);
    return { items: [...entries, ...bad], hadSchedules: false };
};

const parseJsonList = (text: string) => {
    try {
        return jsonListSchema.parse(JSON.parse(text));
    } catch {
        return {};
    }
};

const readAnyFormat = (text: string): ReadList => {
    const json = MEANT_AS_JSON.test(text) ? parseJsonList(text) : null;
    if (Array.isArray(json)) {
        return readPlain(json.join('\n'));
    }
    const options = json ? Object.entries(json) : optionsInLines(text);
    if (namesSites(options)) {
        return { items: readLeechBlock(options), hadSchedules: true };
    }
    return json ? { refusal: 'unknown-json' } : readPlain(text);
};

/** Reads a pasted or picked list of sites, in whichever format it has. */
export const readList = (text: string): ReadList => {
    if (text.length > MAX_LIST_BYTES) {
        return { refusal: 'too-large' };
    }
    if (hasTooManyWords(text)) {
        return { refusal: 'too-many' };
    }
    const list = readAnyFormat(text.trim());
    if ('refusal' in list) {
        return list;
    }
    if (new Set(list.items.filter(isSite).map(site => site.domain)).size > LIMITS.rules) {
        return { refusal: 'too-many' };
    }
    return list.items.length === 0 ? { refusal: 'nothing' } : list;
};
