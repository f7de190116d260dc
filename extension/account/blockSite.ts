import { cleanDomain } from '../../src/core/domains/clean';
import { registrableDomain } from '../../src/core/domains/registrable';
import type { Verdict } from '../../src/core/matching/matcher';
import { applyChanges, ruleChange } from '../../src/core/protection/changes';
import { LIMITS } from '../../src/core/records/vocabulary';
import type { RecordStore } from '../../src/core/storage/recordStore';
import type { Policy } from '../background/policy';

type SiteObstacle = 'noSite' | 'unnamed' | 'allowed' | 'needsPro' | 'blocked' | 'inApp' | 'listFull';

export type SiteOffer = { kind: 'blockable'; site: string; subdomain?: string } | { kind: SiteObstacle };

/** A name that many sites share, such as `co.uk` or `github.io`, gives none. */
const ruleDomains = (names: string[]): string[] => [
    ...new Set(
        names.map(cleanDomain).flatMap(name => (name.ok && registrableDomain(name.domain) ? [name.domain] : [])),
    ),
];

export const offerFor = ({ host, domain, cause, blocked }: Verdict, policy: Policy): SiteOffer => {
    const [site, subdomain] = ruleDomains([domain ?? '', host]);
    const obstacles: [SiteObstacle, boolean][] = [
        ['noSite', host === ''],
        ['allowed', cause === 'user-allow'],
        ['needsPro', !policy.pro],
        ['blocked', blocked],
        ['inApp', policy.source === 'browser_ext'],
        ['listFull', policy.block.length + policy.allow.length >= LIMITS.rules],
    ];
    const [kind] = obstacles.find(([, applies]) => applies) ?? [];
    return kind || !site ? { kind: kind ?? 'unnamed' } : { kind: 'blockable', site, subdomain };
};

export const saveBlockRule = (records: RecordStore, domain: string, now: number): Promise<void> =>
    records.save(applyChanges([ruleChange(domain, 'block')], records.get, now));
