// declarativeNetRequest as documented for Safari 26. It refuses what Safari is documented not to take.

const CONDITION_KEYS = ['urlFilter', 'regexFilter', 'isUrlFilterCaseSensitive', 'resourceTypes', 'initiatorDomains'];
const RESOURCE_TYPES =
    'main_frame sub_frame stylesheet script image font xmlhttprequest ping media websocket other'.split(' ');
const MOST_ADDED_RULES = 30_000;

const checked = rules => {
    const refused = rules.find(
        ({ condition }) =>
            Object.keys(condition).some(key => !CONDITION_KEYS.includes(key)) ||
            condition.resourceTypes.some(type => !RESOURCE_TYPES.includes(type)) ||
            // WebKit's expressions have no alternation, counted repeats or class shorthands.
            /[|{]|\\[a-z]/i.test(condition.regexFilter ?? ''),
    );
    if (refused || new Set(rules.map(rule => rule.id)).size < rules.length) {
        throw new Error(`Safari refuses ${refused ? JSON.stringify(refused) : 'a repeated id'}`);
    }
    return rules;
};

const fitsFilter = (filter, { hostname }) => {
    const [, text, separator] = /^\|\|([^^]+)(\^?)$/.exec(filter) ?? [];
    return filter === '*' || (separator ? `.${hostname}`.endsWith(`.${text}`) : `.${hostname}`.includes(`.${text}`));
};

const fits = ({ urlFilter, regexFilter, resourceTypes, initiatorDomains }, url, type, initiator) =>
    resourceTypes.includes(type) &&
    (initiatorDomains?.some(domain => `.${initiator}`.endsWith(`.${domain}`)) ?? true) &&
    (regexFilter ? new RegExp(regexFilter).test(url.href) : fitsFilter(urlFilter, url));

export const createRuleSets = staticRules => {
    const sets = { static: checked(staticRules), dynamic: [], session: [] };
    const updater =
        name =>
        async ({ removeRuleIds = [], addRules = [] }) => {
            const removed = new Set(removeRuleIds);
            const rules = checked([...sets[name].filter(rule => !removed.has(rule.id)), ...addRules]);
            if (rules.length > MOST_ADDED_RULES) {
                throw new Error('Too many rules.');
            }
            sets[name] = rules;
        };

    return {
        api: {
            getDynamicRules: async () => sets.dynamic,
            getSessionRules: async () => sets.session,
            updateDynamicRules: updater('dynamic'),
            updateSessionRules: updater('session'),
        },
        actionFor: (address, type, initiator) => {
            const url = new URL(address);
            return Object.values(sets)
                .flatMap(rules => rules.filter(rule => fits(rule.condition, url, type, initiator)))
                .sort((a, b) => b.priority - a.priority)[0]?.action;
        },
    };
};
