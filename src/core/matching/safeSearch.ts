import { hostOfUrl } from '../domains/host';
import { domainSet } from './domainSet';

interface SearchEngine {
    name: string;
    domains: string[];
    /** A results page on one of `domains`. It has no alternation, so that RE2 and WebKit both take it. */
    resultsUrl: string;
    /** For browsers: the query parameter that turns SafeSearch on. */
    parameter: { key: string; value: string };
    /** For DNS: each of `domains`, bare or with `www`, is answered with the addresses of this host. */
    forcedHost: string;
}

const endings = (prefix: string, countries: string): string[] => countries.split(/\s+/).map(code => prefix + code);

const GOOGLE_DOMAINS = [
    ...endings(
        'google.',
        `com ad ae al am as at az ba be bf bg bi bj bs bt by ca cat cd cf cg ch ci cl cm cn cv cz de dj dk dm dz ee es
        fi fm fr ga ge gg gl gm gr gy hn hr ht hu ie im iq is it je jo kg ki kz la li lk lt lu lv md me mg mk ml mn mu
        mv mw ne nl no nr nu pl pn ps pt ro rs ru rw sc se sh si sk sm sn so sr st td tg tl tm tn to tt vu ws`,
    ),
    ...endings('google.co.', 'ao bw ck cr id il in jp ke kr ls ma mz nz th tz ug uk uz ve vi za zm zw'),
    ...endings(
        'google.com.',
        `af ag ar au bd bh bn bo br bz co cu cy do ec eg et fj gh gi gt hk jm kh kw lb ly mm mt mx my na ng ni np om pa
        pe pg ph pk pr py qa sa sb sg sl sv tj tr tw ua uy vc vn`,
    ),
];

export const SEARCH_ENGINES: readonly SearchEngine[] = [
    {
        name: 'Google',
        domains: GOOGLE_DOMAINS,
        resultsUrl: '^https?://(www\\.)?(images\\.)?google\\.[^/]+/search\\?',
        parameter: { key: 'safe', value: 'active' },
        forcedHost: 'forcesafesearch.google.com',
    },
    {
        name: 'Bing',
        domains: ['bing.com'],
        resultsUrl: '^https?://[^/]*bing\\.com[^/]*/([a-z]+/)?search\\?',
        parameter: { key: 'adlt', value: 'strict' },
        forcedHost: 'strict.bing.com',
    },
    {
        name: 'DuckDuckGo',
        domains: ['duckduckgo.com'],
        resultsUrl: '^https?://[^/]*duckduckgo\\.com[^/]*/[a-z/]*\\?([^#]*&)?q=',
        parameter: { key: 'kp', value: '1' },
        forcedHost: 'safe.duckduckgo.com',
    },
];

const engines = SEARCH_ENGINES.map(({ domains, resultsUrl, parameter }) => ({
    owns: domainSet(domains),
    results: new RegExp(resultsUrl),
    ...parameter,
}));

/** The same search with SafeSearch on. Null if the URL is no search, or has it on already. */
export const safeSearchUrl = (url: string): string | null => {
    const host = hostOfUrl(url) ?? '';
    const engine = engines.find(({ owns, results }) => owns(host) && results.test(url));
    if (!engine) {
        return null;
    }
    const [, page, query = '', fragment] = /^([^?]*)\?([^#]*)(.*)$/.exec(url) ?? [];
    const setting = `${engine.key}=${engine.value}`;
    const pairs = query.split('&').filter(Boolean);
    const isSetting = (pair: string) => pair.split('=')[0] === engine.key;
    if (pairs.filter(isSetting).join('&') === setting) {
        return null;
    }
    return `${page}?${[...pairs.filter(pair => !isSetting(pair)), setting].join('&')}${fragment}`;
};
