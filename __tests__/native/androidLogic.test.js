import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { syntheticDomains } from '../../scripts/bench/syntheticDomains';
import { compileBlockList } from '../../scripts/blocklist/compile';
import { openBuiltInList } from '../../src/core/matching/builtInList';
import { TEST_HOST } from '../../src/core/matching/causes';
import { createMatcher } from '../../src/core/matching/matcher';
import { LAYERS, queueEntrySchema } from '../../src/core/native/queue';
import { idSchema } from '../../src/core/records/schemas';
import matchingCases from '../fixtures/cases/matching.json';
import rolloverCases from '../fixtures/cases/rollover.json';
import { kotlinFiles, openKotlin, TEST_SOURCES, tool } from '../support/kotlin';
import { startLoopbackResolver } from '../support/loopbackResolver';

// The built-in list, with names merged in as a release merges a public list.
const merged = syntheticDomains(20_000);
const folder = path.join(tmpdir(), `ebbline-kotlin-${randomUUID()}`);
const kotlin = openKotlin(folder);
let list;

beforeAll(() => {
    mkdirSync(folder);
    writeFileSync(path.join(folder, 'merged.txt'), merged.join('\n'));
    list = compileBlockList({ extraFiles: [path.join(folder, 'merged.txt')], outFolder: folder });
});

afterAll(() => rmSync(folder, { recursive: true }));

describe('Kotlin agrees with core', () => {
    const expectSameVerdicts = cases => {
        const verdicts = kotlin.ask('match', cases).map((verdict, at) => ({ url: cases[at].url, ...verdict }));
        expect(verdicts).toEqual(cases.map(({ url, cause, blocked }) => ({ url, cause, blocked })));
    };

    test('on the shared matching cases', () => expectSameVerdicts(matchingCases));

    test('on 10,000 seeded hosts, which between them meet every cause', () => {
        const words = 'news essex porn sex video xhamster recovery milford www m 18 0 1 bücher ПОРНО adult help';
        const piece = fc.tuple(fc.constantFrom(...words.split(' ')), fc.constantFrom('', '', '-', '--', '.', '.'));
        const ending = fc.oneof(
            fc.constantFrom('a.example', 'a.com', 'a.xxx', 'adult.example', 'example.translate.goog', TEST_HOST),
            fc.constantFrom(...merged.slice(0, 5000), ...list.rules.neverBlock),
        );
        const rules = { block: ['adult.example'], allow: ['help.adult.example'], categoryOn: true };
        const core = createMatcher(openBuiltInList(list.index, list.rules), rules);
        const cases = fc
            .sample(fc.tuple(fc.array(piece, { maxLength: 3 }), ending), { seed: 6, numRuns: 10_000 })
            .map(parts => `https://${parts.flat(2).join('')}/`)
            .map(url => ({ url, rules, ...core.matchUrl(url) }));

        expect(new Set(cases.map(({ cause }) => cause)).size).toBe(10);
        expectSameVerdicts(cases);
    });

    test('on the streak that the widget shows with the app closed', () => {
        const expected = rolloverCases.map(({ readings }) => readings.map(({ days }) => days));
        expect(kotlin.ask('widget', rolloverCases)).toEqual(expected);
    });

    test.each(LAYERS)('on the form of a queued check from the %s layer', layer => {
        const [{ id, json }] = kotlin.ask('check', [{ layer }]);
        expect(idSchema.parse(id)).toBe(id);
        expect(queueEntrySchema.parse(JSON.parse(json))).toMatchObject({ kind: 'check', layer });
    });
});

const suites = kotlinFiles(TEST_SOURCES)
    .filter(file => file.endsWith('Scenarios.kt'))
    .map(file => [path.basename(file, '.kt'), readFileSync(file, 'utf8').match(/(?<=fun `)[^`]+/g)]);

describe.each(suites)('%s', (suite, names) => {
    let results;

    beforeAll(() => {
        [results] = kotlin.ask('scenarios', [{ suite }]);
    });

    test.each(names)('%s', name => expect(results[name]).toBe('passed'));
});

describe('dig, asking the filter on loopback with SafeSearch on', () => {
    let upstream, filter, port;

    beforeAll(async () => {
        upstream = await startLoopbackResolver();
        filter = kotlin.start('dns', String(upstream.port));
        port = String(await once(filter.stdout, 'data')).trim();
    });

    afterAll(() => {
        filter?.stdin.end();
        upstream?.close();
    });

    const dig = async (name, type) => {
        const args = ['@127.0.0.1', '-p', port, '+tries=1', '+time=60', '-q', name, '-t', type];
        const { stdout } = await promisify(execFile)(tool('dig'), args);
        expect(stdout).not.toMatch(/warning|malformed|mismatch/i);
        return {
            status: /status: (\w+)/.exec(stdout)[1],
            records: (stdout.match(/^[^;\n].*/gm) ?? []).map(line => line.replace(/\s+/g, ' ')),
            forwarded: upstream.asked.splice(0),
        };
    };

    test.each([
        ['adult.example', 'A'],
        ['WwW.aDult.Example', 'AAAA'],
        [merged[0], 'A'],
        ['unlisted.xxx', 'TYPE65'],
        [TEST_HOST, 'A'],
        ['use-application-dns.net', 'A'],
        ['www.google.com', 'TYPE65'],
    ])('gets a short-lived empty answer for %s %s, and the network hears nothing', async (name, type) => {
        expect(await dig(name, type)).toEqual({
            status: 'NOERROR',
            records: [`${name}. 5 IN SOA . . 0 0 0 0 5`],
            forwarded: [],
        });
    });

    test.each(['news.example', 'help.adult.example', 'mail.google.com'])(
        "gets the network's answer for %s",
        async name => {
            expect(await dig(name, 'A')).toEqual({
                status: 'NOERROR',
                records: [`${name}. 60 IN CNAME edge.${name}.`, `edge.${name}. 60 IN A 192.0.2.1`],
                forwarded: [name],
            });
        },
    );

    test.each([
        ['www.google.co.uk', 'A', 'forcesafesearch.google.com', '192.0.2.1'],
        ['www.bing.com', 'AAAA', 'strict.bing.com', '2001:db8::1'],
        ['duckduckgo.com', 'A', 'safe.duckduckgo.com', '192.0.2.1'],
    ])('gets for %s %s the address of %s', async (name, type, safeHost, address) => {
        expect(await dig(name, type)).toEqual({
            status: 'NOERROR',
            records: [`${name}. 60 IN ${type} ${address}`],
            forwarded: [safeHost],
        });
    });

    test('is told of a failure when the resolver cannot be reached', async () => {
        expect(await dig('unreachable.example', 'A')).toMatchObject({ status: 'SERVFAIL', records: [] });
    });
});
