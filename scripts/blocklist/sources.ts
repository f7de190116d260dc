import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type ListEntry, type ListProblem, parseListText } from '../../src/core/domains/listText';
import { registrableDomain } from '../../src/core/domains/registrable';
import { domainSet } from '../../src/core/matching/domainSet';
import { NAME_CAUSES } from '../../src/core/matching/nameReader';
import { LIST_FOLDER } from './folders';
import { type NameLayer, parseNameRules } from './nameRules';

export interface Skipped {
    file: string;
    line: number;
    text: string;
    problem: ListProblem | 'has-path' | 'allow-rule' | 'shared-host' | 'never-block';
}

export interface Sources {
    date: string;
    credits: string[];
    /** Best known first, with no name that a listed parent domain already covers. */
    listed: string[];
    neverBlock: string[];
    adultTlds: string[];
    nameLayers: NameLayer[];
    skipped: Skipped[];
}

const DATE_LINE = /^# Updated: (\d{4}-\d\d-\d\d)$/m;
const CREDIT_LINES = /(?<=^# Credit: ).*/gm;

const own = (name: string): string => path.join(LIST_FOLDER, name);

const readText = (file: string): string => readFileSync(file, 'utf8');

const textFilesIn = (folder: string): string[] =>
    (existsSync(folder) ? readdirSync(folder) : [])
        .filter(name => name.endsWith('.txt'))
        .sort()
        .map(name => path.join(folder, name));

/** Reads names as they stand, so bare suffixes such as `gov.uk` pass, which a list of sites must not hold. */
export const readNames = (file: string): string[] => readText(file).replace(/#.*/g, '').match(/\S+/g) ?? [];

const readNeverBlock = (): string[] => [...new Set(textFilesIn(own('never-block')).flatMap(readNames))];

const readNameLayers = (): NameLayer[] => {
    const layers: NameLayer[] = [];
    for (const file of textFilesIn(own('names'))) {
        const cause = NAME_CAUSES.find(known => known === path.basename(file).split('-')[1]);
        if (!cause) {
            throw new Error(`${file} must be named NN-CAUSE-topic.txt, with one of: ${NAME_CAUSES.join(', ')}.`);
        }
        const rules = parseNameRules(readText(file));
        const last = layers.at(-1);
        if (last?.cause === cause) {
            last.rules.push(...rules);
        } else {
            layers.push({ cause, rules });
        }
    }
    return layers;
};

/** Returns a reader that takes from a list's text the domains that are safe to block for everyone. */
export const siteListReader = (): ((file: string, listText: string) => { domains: string[]; skipped: Skipped[] }) => {
    const isNeverBlocked = domainSet(readNeverBlock());
    const sharedHosts = new Set(readNames(own('shared-hosts.txt')));

    const objection = ({ domain, kind, hadPath }: ListEntry): Skipped['problem'] | undefined => {
        if (kind === 'allow') {
            return 'allow-rule';
        }
        if (hadPath) {
            return 'has-path';
        }
        if (sharedHosts.has(domain) || registrableDomain(domain) === null) {
            return 'shared-host';
        }
        return isNeverBlocked(domain) ? 'never-block' : undefined;
    };

    return (file, listText) => {
        const { entries, bad } = parseListText(listText);
        const domains: string[] = [];
        const skipped: Skipped[] = bad.map(entry => ({ file, ...entry }));
        for (const entry of entries) {
            const problem = objection(entry);
            if (problem) {
                skipped.push({ file, line: entry.line, text: entry.text, problem });
            } else {
                domains.push(entry.domain);
            }
        }
        return { domains, skipped: skipped.sort((a, b) => a.line - b.line) };
    };
};

const withoutCovered = (domains: string[]): string[] => {
    const isListed = domainSet(domains);
    return [...new Set(domains)].filter(domain => !isListed(domain.slice(domain.indexOf('.') + 1)));
};

export const readSources = (publicFolder: string, extraFiles: readonly string[]): Sources => {
    const readList = siteListReader();
    const lists = [...textFilesIn(own('sites')), ...textFilesIn(publicFolder), ...extraFiles].map(file => {
        const text = readText(file);
        return {
            ...readList(file, text),
            date: DATE_LINE.exec(text)?.[1] ?? '',
            credits: text.match(CREDIT_LINES) ?? [],
        };
    });
    return {
        date: lists.reduce((newest, { date }) => (date > newest ? date : newest), ''),
        credits: lists.flatMap(list => list.credits),
        listed: withoutCovered(lists.flatMap(list => list.domains)),
        neverBlock: readNeverBlock(),
        adultTlds: readNames(own('adult-tlds.txt')),
        nameLayers: readNameLayers(),
        skipped: lists.flatMap(list => list.skipped),
    };
};
