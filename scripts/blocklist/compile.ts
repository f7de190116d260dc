import path from 'node:path';
import { LIST_RULES_VERSION, type ListRules } from '../../src/core/matching/builtInList';
import { buildDomainIndex } from '../../src/core/matching/domainIndex';
import { SEARCH_ENGINES } from '../../src/core/matching/safeSearch';
import { chromiumLayers, type Layer, safariLayers } from './browserLayers';
import { PUBLIC_FOLDER, writeWhole } from './folders';
import { hostPatterns, nameHints } from './hostPatterns';
import { readSources, type Skipped, type Sources } from './sources';

interface CompileOptions {
    /** Further lists of sites to block, in any form that `parseListText` reads. */
    extraFiles?: readonly string[];
    /** Where `blocklist:update` keeps the public lists. */
    publicFolder?: string;
    /** Where to write `index.bin`, `rules.json` and `bundled.json`. Without it nothing is written. */
    outFolder?: string;
}

export interface CompiledList {
    index: ArrayBuffer;
    rules: ListRules;
    chromium: Layer[];
    safari: Layer[];
    skipped: Skipped[];
}

const listRules = ({ listed, date, credits, neverBlock, adultTlds, nameLayers }: Sources): ListRules => ({
    version: LIST_RULES_VERSION,
    size: listed.length,
    date,
    credits,
    neverBlock,
    adultTlds,
    nameHints: nameHints(nameLayers),
    nameRules: nameLayers.flatMap(hostPatterns),
    safeSearchHosts: Object.fromEntries(
        SEARCH_ENGINES.flatMap(({ domains, forcedHost }) =>
            domains.flatMap(domain => [domain, `www.${domain}`]).map(host => [host, forcedHost]),
        ),
    ),
});

export const compileBlockList = (options: CompileOptions = {}): CompiledList => {
    const { extraFiles = [], publicFolder = PUBLIC_FOLDER, outFolder } = options;
    const sources = readSources(publicFolder, extraFiles);
    const index = buildDomainIndex(sources.listed);
    const rules = listRules(sources);
    const chromium = chromiumLayers(sources);
    if (outFolder) {
        const bytes = Buffer.from(index);
        writeWhole(path.join(outFolder, 'index.bin'), bytes);
        writeWhole(path.join(outFolder, 'bundled.json'), JSON.stringify({ index: bytes.toString('base64'), rules }));
        writeWhole(path.join(outFolder, 'rules.json'), JSON.stringify(rules));
    }
    return { index, rules, chromium, safari: safariLayers(sources), skipped: sources.skipped };
};
