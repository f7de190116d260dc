import { ruleChange } from '../../core/protection/changes';
import { isSite, type SiteItem } from '../../core/protection/listItems';
import { planAdditions, type AdditionPlan } from '../../core/protection/planAdditions';
import { readList, type ListRefusal } from '../../core/protection/readList';
import type { RuleKind } from '../../core/records/vocabulary';
import type { AppThunk } from '../types';
import { requestChanges } from './coolingOff';
import { selectLiveRules } from './selectors';

interface Addition extends AdditionPlan {
    /** The typed sites that are on the other list. */
    movable: SiteItem[];
}

export const addSites = (sites: readonly Pick<SiteItem, 'domain' | 'kind'>[]) =>
    requestChanges(sites.map(({ domain, kind }) => ruleChange(domain, kind)));

/** Puts whatever sites were typed or pasted on one list. Nothing is added if they do not all fit. */
export const addTypedSites =
    (text: string, kind: RuleKind): AppThunk<Promise<Addition | { refusal: ListRefusal }>> =>
    async (dispatch, getState) => {
        const list = readList(text);
        if ('refusal' in list) {
            return list;
        }
        // A pasted exception stays one: only plain names take the kind of the list.
        const items = list.items.map(item => (isSite(item) && item.kind === 'block' ? { ...item, kind } : item));
        const rules = selectLiveRules(getState());
        const plan = planAdditions(items, rules, site => site.kind === kind);
        const listed = new Map(rules.map(rule => [rule.domain, rule.kind]));
        const known = items.filter(isSite).filter(site => site.kind === kind && listed.has(site.domain));
        if (plan.overLimit === 0) {
            // Adding a site again calls off its removal, if that is waiting.
            await dispatch(addSites([...plan.add, ...known.filter(site => listed.get(site.domain) === kind)]));
        }
        return { ...plan, movable: known.filter(site => listed.get(site.domain) !== kind) };
    };
