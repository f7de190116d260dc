import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { parseListText } from '../../src/core/domains/listText';
import { domainSet } from '../../src/core/matching/domainSet';
import { createMatcher, NO_USER_RULES } from '../../src/core/matching/matcher';
import { runCommand } from '../runCommand';
import { fromCaller } from './cli';
import { distinctSites, parseVisited, recall } from './measure';
import { openShippedList } from './shippedList';
import { siteListReader } from './sources';

const USAGE = 'npm run -s blocklist:measure -- --visited TOP_SITES.csv[.gz] --adult LIST [--ordinary LIST]';
const TOP = 10_000;

const readText = (file: string): string => {
    const bytes = readFileSync(fromCaller(file));
    return (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
};

const percent = (share: number): string => `${(share * 100 || 0).toFixed(1)}%`;

void runCommand(() => {
    const file = { type: 'string' } as const;
    const { values } = parseArgs({ options: { visited: file, adult: file, ordinary: file } });
    if (!values.visited || !values.adult) {
        throw new Error(`Name both files: ${USAGE}`);
    }
    const { matchHost } = createMatcher(openShippedList(), NO_USER_RULES);
    const isBlocked = (host: string) => matchHost(host).blocked;
    const visited = parseVisited(readText(values.visited));
    const adultNames = [...new Set(siteListReader()(values.adult, readText(values.adult)).domains)];
    const isAdult = domainSet(adultNames);

    for (const [label, limit] of [
        [`the top ${TOP}`, TOP],
        ['all ranks', Infinity],
    ] as const) {
        const adultHosts = visited.filter(({ host, rank }) => rank <= limit && isAdult(host));
        const { sites, bySite, byRank } = recall(adultHosts, isBlocked);
        console.log(`# Recall in ${label}: ${percent(bySite)} of ${sites} sites, ${percent(byRank)} by rank`);
    }
    const listRecall = adultNames.filter(isBlocked).length / adultNames.length;
    console.log(`# Recall of the whole adult list: ${percent(listRecall)} of ${adultNames.length} names`);

    const unlabelled = visited.filter(({ host }) => !isAdult(host));
    const blocked = distinctSites(unlabelled.filter(({ host }) => isBlocked(host)));
    if (values.ordinary) {
        const isOrdinary = domainSet(parseListText(readText(values.ordinary)).entries.map(({ domain }) => domain));
        const wrong = distinctSites(visited.filter(({ host }) => isOrdinary(host) && isBlocked(host))).length;
        const allowed = distinctSites(unlabelled).length - blocked.length;
        console.log(`# Wrongly blocked: ${wrong} of ${allowed + wrong} ordinary sites`);
    }
    console.log(`# ${blocked.length} blocked sites are not in the adult list. Put the ordinary ones in --ordinary:`);
    blocked.forEach(({ host }) => console.log(`${host} # ${matchHost(host).cause}`));
});
