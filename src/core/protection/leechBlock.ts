import { cleanDomain } from '../domains/clean';
import type { ListItem } from './listItems';

// LeechBlock NG exports its options as `name=value` lines or as one JSON object. Each name ends in its set's number.
const SET_OPTION = /^(sites|sitesurl|regexp(?:block|allow|keyword))(\d+)$/;
const OPTION_LINE = /^[^\S\r\n]*(\w+)=(.*)$/gm;
const SITES_LINE = /^[^\S\r\n]*sites\d+=/im;
const NOT_A_SITE = /^[~>]|^\+?file$/i;

type LeechBlockOptions = [name: string, value: unknown][];

export const optionsInLines = (text: string): LeechBlockOptions =>
    SITES_LINE.test(text) ? Array.from(text.matchAll(OPTION_LINE), ([, name = '', value]) => [name, value]) : [];

export const namesSites = (options: LeechBlockOptions): boolean => options.some(([name]) => /^sites\d+$/i.test(name));

const readSite = (text: string): ListItem => {
    if (NOT_A_SITE.test(text)) {
        return { text, problem: 'unsupported-rule' };
    }
    const cleaned = cleanDomain(text.replace(/^\+/, ''));
    if (!cleaned.ok) {
        return { text, problem: text.includes('*') ? 'unsupported-rule' : cleaned.problem };
    }
    return { text, domain: cleaned.domain, hadPath: cleaned.hadPath, kind: text.startsWith('+') ? 'allow' : 'block' };
};

export const readLeechBlock = (options: LeechBlockOptions): ListItem[] => {
    const values = new Map(options.map(([name, value]) => [name.toLowerCase(), String(value).trim()]));
    return [...values].flatMap(([name, value]): ListItem[] => {
        const [, option, set] = SET_OPTION.exec(name) ?? [];
        if (!option || value === '') {
            return [];
        }
        if (option !== 'sites') {
            // Every text option but the sites is written through `escape`.
            return [{ text: unescape(value), problem: option === 'sitesurl' ? 'linked-list' : 'unsupported-rule' }];
        }
        const disabled = values.get(`disable${set}`)?.toLowerCase() === 'true';
        return value
            .split(/\s+/)
            .filter(text => !text.startsWith('#'))
            .map(text => (disabled ? { text, problem: 'set-disabled' } : readSite(text)));
    });
};
