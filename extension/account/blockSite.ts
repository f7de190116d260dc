import { cleanDomain } from '../../src/core/domains/clean';
import { registrableDomain } from '../../src/core/domains/registrable';
import type { Verdict } from '../../src/core/matching/matcher';
import { NEVER_EDITED } from '../../src/core/records/defaults';
import { edited } from '../../src/core/records/merge';
import type { BlockRule } from '../../src/core/records/types';
import { LIMITS } from '../../src/core/records/vocabulary';
import type { RecordStore } from '../../src/core/storage/recordStore';
import type { Policy } from '../background/policy';

export type SiteObstacle = 'noSite' | 'unnamed' | 'allowed' | 'needsPro' | 'blocked' | 'inApp' | 'listFull';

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

export const saveBlockRule = (records: RecordStore, domain: string, now: number): Promise<void> => {
    const updatedAt = records.get('rule', domain)?.updatedAt ?? NEVER_EDITED;
    const rule: BlockRule = {
        type: 'rule',
        id: domain,
        domain,
        kind: 'block',
        createdAt: now,
        deleted: false,
        updatedAt,
    };
    return records.save([edited(rule, {}, now)]);
};
