import { hostOfUrl } from '../../src/core/domains/host';
import { registrableDomain } from '../../src/core/domains/registrable';

/** A site that people visit, with the size of the smallest top list that it is in: 1000, 5000, 10000 and so on. */
interface Visited {
    host: string;
    rank: number;
}

export interface Recall {
    sites: number;
    bySite: number;
    byRank: number;
}

/** Reads the `origin,rank` rows of a Chrome UX Report top list. */
export const parseVisited = (csv: string): Visited[] =>
    csv.split(/[\r\n]+/).flatMap(row => {
        const [origin = '', rank] = row.split(',');
        const host = hostOfUrl(origin);
        return host && Number(rank) > 0 ? [{ host, rank: Number(rank) }] : [];
    });

/** One host for each registrable domain: its most visited. */
export const distinctSites = (visited: Visited[]): Visited[] => {
    const leastVisitedFirst = [...visited].sort((a, b) => b.rank - a.rank);
    return [...new Map(leastVisitedFirst.map(each => [registrableDomain(each.host) ?? each.host, each])).values()];
};

/** The share of the sites that is blocked, by count and with each site weighing 1 / rank. */
export const recall = (adultHosts: Visited[], isBlocked: (host: string) => boolean): Recall => {
    const sites = distinctSites(adultHosts);
    const caught = sites.filter(({ host }) => isBlocked(host));
    const weight = (some: Visited[]) => some.reduce((sum, { rank }) => sum + 1 / rank, 0);
    return { sites: sites.length, bySite: caught.length / sites.length, byRank: weight(caught) / weight(sites) };
};
