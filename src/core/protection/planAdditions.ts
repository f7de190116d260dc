import type { BlockRule } from '../records/types';
import { LIMITS } from '../records/vocabulary';
import { isSite, type ListItem, type SiteItem, type SkipCause, type SkippedItem } from './listItems';

export interface AdditionPlan {
    add: SiteItem[];
    skipped: SkippedItem[];
    /** How many of `add` the list has no room for. */
    overLimit: number;
}

/** `widen` says whether an entry that names a part of a site may become a rule for all of it. */
export const planAdditions = (
    items: readonly ListItem[],
    liveRules: readonly BlockRule[],
    widen: (site: SiteItem) => boolean,
): AdditionPlan => {
    const listed = new Map(liveRules.map(rule => [rule.domain, rule.kind]));
    const isWhole = (site: SiteItem) => !site.hadPath || widen(site);

    // Where a list both blocks and allows a site, the block stands.
    const chosen = new Map<string, SiteItem>();
    for (const site of items.filter(isSite).filter(isWhole)) {
        const earlier = chosen.get(site.domain);
        if (!earlier || (earlier.kind === 'allow' && site.kind === 'block')) {
            chosen.set(site.domain, site);
        }
    }

    const skipCause = (site: SiteItem): SkipCause | undefined => {
        if (!isWhole(site)) {
            return 'has-path';
        }
        if (chosen.get(site.domain) !== site) {
            return 'repeat';
        }
        const kind = listed.get(site.domain);
        return kind && (kind === site.kind ? 'listed' : 'on-other-list');
    };

    const judged = items.map((item): ListItem => {
        const problem = isSite(item) ? skipCause(item) : item.problem;
        return problem ? { text: item.text, problem } : item;
    });
    const add = judged.filter(isSite);
    const room = Math.max(0, LIMITS.rules - liveRules.length);
    return { add, skipped: judged.filter(item => 'problem' in item), overLimit: Math.max(0, add.length - room) };
};
