import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeWhole } from './folders';
import { readNames, siteListReader, type Skipped } from './sources';

export interface PublicSource {
    /** A URL or a file path. */
    address: string;
    credit?: string;
}

const DOWNLOAD_TIMEOUT_MS = 120_000;
const PAGE_OR_BINARY = /^\s*<|\0/;
const CREDIT_COMMENT = /^[#!].*(title|author|maintain|home ?page|licen[cs]e|copyright|credit|https?:).*/gim;

export const isUrl = (address: string): boolean => /^https?:\/\//i.test(address);

const download = async (url: string): Promise<string> => {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) {
        throw new Error(`the server answered ${response.status}`);
    }
    return response.text();
};

// Many lists are called just "hosts", so the name also carries a digest of the whole address.
const copyName = (address: string): string => {
    const digest = createHash('sha256').update(address).digest('hex').slice(0, 8);
    return `${path.parse(address).name.replace(/\W+/g, '-').slice(0, 60)}-${digest}.txt`;
};

/** Stores a cleaned copy of a public list in `folder`. If it throws, the last good copy is untouched. */
export const updatePublicList = async (
    { address, credit }: PublicSource,
    folder: string,
    today: string,
): Promise<{ size: number; skipped: Skipped[] }> => {
    const text = isUrl(address) ? await download(address) : readFileSync(address, 'utf8');
    const { domains, skipped } = siteListReader()(address, text);
    if (domains.length === 0 || PAGE_OR_BINARY.test(text)) {
        throw new Error('it is not a list of sites');
    }

    const names = [...new Set(domains)].sort();
    const copy = path.join(folder, copyName(address));
    const sizeBefore = existsSync(copy) ? readNames(copy).length : 0;
    if (names.length < sizeBefore / 2) {
        throw new Error(`it shrank from ${sizeBefore} names to ${names.length}; delete ${copy} to accept that`);
    }

    const notices = text.trimStart().match(CREDIT_COMMENT) ?? [];
    const credits = new Set([
        credit ?? (isUrl(address) ? address : path.basename(address)),
        ...notices.map(comment => comment.slice(1).trim()),
    ]);
    const heading = [`# Updated: ${today}`, ...[...credits].map(line => `# Credit: ${line}`)];
    writeWhole(copy, [...heading, ...names, ''].join('\n'));
    return { size: names.length, skipped };
};
