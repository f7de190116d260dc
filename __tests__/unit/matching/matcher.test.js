import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { syntheticDomains } from '../../../scripts/bench/syntheticDomains';
import { openBuiltInList } from '../../../src/core/matching/builtInList';
import { buildDomainIndex, openDomainIndex } from '../../../src/core/matching/domainIndex';
import { createMatcher } from '../../../src/core/matching/matcher';
import sample from '../../fixtures/formats/block-list-v1.json';
import { anyDomain, SEEDED } from '../../support/anyDomain';

const covers = (domains, host) => domains.some(domain => `.${host}`.endsWith(`.${domain}`));
const domains = fc.array(anyDomain, { maxLength: 40, size: 'max' });
const sampleIndex = new Uint8Array(Buffer.from(sample.index, 'base64')).buffer;

test('a host is blocked when it or a parent is listed or blocked, and none is allowed', () => {
    const rules = fc.record({ block: domains, allow: domains, categoryOn: fc.boolean() });
    const property = fc.property(domains, rules, domains, (listed, user, hosts) => {
        const { matchHost } = createMatcher(openBuiltInList(buildDomainIndex(listed), sample.rules), user);
        const expected = host =>
            !covers(user.allow, host) && (covers(user.block, host) || (user.categoryOn && covers(listed, host)));
        expect(hosts.filter(host => matchHost(host).blocked)).toEqual(hosts.filter(expected));
    });
    fc.assert(property, { ...SEEDED, numRuns: 60 });
});

test('a large index holds all its names and no others, in under 10 bytes each', () => {
    const listed = syntheticDomains(5000);
    const index = buildDomainIndex(listed);
    const isListed = openDomainIndex(index);
    expect(listed.every(isListed)).toBe(true);
    expect(syntheticDomains(5000, 2).filter(isListed)).toEqual([]);
    expect(index.byteLength / listed.length).toBeLessThan(10);
});

test('the stored sample of version 1 opens', () => {
    const hosts = ['m.adult.example', 'help.adult.example', 'a.xxx', 'telling.example', 'news.example'];
    const causes = hosts.map(openBuiltInList(sampleIndex, sample.rules));
    expect(causes).toEqual(['listed', 'never-block', 'adult-tld', 'name', undefined]);
});

test('a cut-off index, or rules of another version, are refused', () => {
    expect(() => openBuiltInList(sampleIndex.slice(0, -3), sample.rules)).toThrow('damaged');
    expect(() => openBuiltInList(new ArrayBuffer(0), sample.rules)).toThrow('damaged');
    expect(() => openBuiltInList(sampleIndex, { ...sample.rules, version: 2 })).toThrow('another version');
});

test.each(['http://192.0.2.1/', 'about:blank', 'https://my_site.example/'])('%s leaves no domain to store', url => {
    const { matchUrl } = createMatcher(() => undefined, { block: [], allow: [], categoryOn: true });
    expect(matchUrl(url)).toMatchObject({ blocked: false, domain: null });
});
