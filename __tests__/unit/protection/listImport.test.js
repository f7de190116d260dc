import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { planAdditions } from '../../../src/core/protection/planAdditions';
import { MAX_LIST_BYTES, readList } from '../../../src/core/protection/readList';
import { domainSchema } from '../../../src/core/records/schemas';
import { aRule } from '../../support/records';

const LEECHBLOCK = readFileSync(path.join(__dirname, '../../fixtures/lists/leechblock.txt'), 'utf8');
const SEEDED = { seed: 86, numRuns: 200 };

const plan = (text, { rules = [], widen = false } = {}) => planAdditions(readList(text).items, rules, () => widen);
const added = (...args) => plan(...args).add.map(({ kind, domain }) => `${kind} ${domain}`);
const numbered = count => Array.from({ length: count }, (_, index) => `site${index}.example`);

describe('a LeechBlock export', () => {
    const asJson = text =>
        JSON.stringify(
            Object.fromEntries(
                text
                    .trim()
                    .split('\n')
                    .map(line => line.split('=')),
            ),
        );

    test('gives its whole sites, and a cause for all else', () => {
        expect(added(LEECHBLOCK)).toEqual([
            'block wild.example',
            'allow help.adult.example',
            'block adult.example',
            'block clips.example',
        ]);
        expect(Object.fromEntries(plan(LEECHBLOCK).skipped.map(({ text, problem }) => [text, problem]))).toEqual({
            '+forum.example/quitting': 'has-path',
            'forum.example/nsfw': 'has-path',
            '>search.example': 'unsupported-rule',
            'tube*.example': 'unsupported-rule',
            '~keyword': 'unsupported-rule',
            FILE: 'unsupported-rule',
            'cam\\d+': 'unsupported-rule',
            'https://lists.example/more.txt': 'linked-list',
            'news.example': 'set-disabled',
        });
    });

    test.each([
        ['as JSON', asJson],
        ['as JSON with a byte-order mark', text => `\ufeff${asJson(text)}`],
        ['with Windows line ends', text => text.replaceAll('\n', '\r\n')],
        ['with old Mac line ends', text => text.replaceAll('\n', '\r')],
        ['with blank rows and indents', text => `\n${text.replaceAll('\n', ' \n\n  ')}`],
        ['in capitals', text => text.toUpperCase()],
    ])('imports the same %s', (_, rewrite) => {
        expect(added(rewrite(LEECHBLOCK))).toEqual(added(LEECHBLOCK));
    });

    test('as JSON is refused when it is cut off or has text around it', () => {
        expect(readList(asJson(LEECHBLOCK).slice(0, -40))).toEqual({ refusal: 'unknown-json' });
        expect(readList(`// my sites\n${asJson(LEECHBLOCK)}`)).toEqual({ refusal: 'unknown-json' });
    });
});

test('the same sites import alike in every format', () => {
    const formats = [
        domains => domains.join(', '),
        domains => domains.join('\r\n\r\n').toUpperCase(),
        domains => `# hosts\n127.0.0.1 localhost\n${domains.map(domain => `0.0.0.0\twww.${domain}`).join('\n')}`,
        domains => `[Adblock Plus 2.0]\n${domains.map(domain => `||${domain}^`).join('\n')}`,
        domains => `setName1=\nsites1=${domains.join(' ')}\n`,
        domains => JSON.stringify({ sites1: domains.join(' '), disable1: false }),
        domains => JSON.stringify(domains, null, 2),
    ];
    const anyDomain = fc.stringMatching(/^s[a-z0-9]{0,9}\.example$/);
    fc.assert(
        fc.property(fc.array(anyDomain, { minLength: 1 }), fc.constantFrom(...formats), (domains, format) => {
            expect(added(format(domains))).toEqual([...new Set(domains)].map(domain => `block ${domain}`));
        }),
        SEEDED,
    );
});

test('any text is refused, or each entry is skipped or becomes one valid whole-site rule', () => {
    const pieces = [
        'a.example',
        'b.example',
        'sites1=',
        '/x',
        '+',
        '~',
        '*',
        '||',
        '@@',
        '{',
        '["',
        '"]',
        ' ',
        ',',
        '\n',
        '%',
    ];
    const anyText = fc.array(
        fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...pieces) }, fc.string({ unit: 'binary' })),
    );
    fc.assert(
        fc.property(anyText, parts => {
            const { items = [] } = readList(parts.join(''));
            const { add, skipped } = planAdditions(items, [], () => false);
            expect(add.length + skipped.length).toBe(items.length);
            expect(new Set(add.map(site => domainSchema.parse(site.domain))).size).toBe(add.length);
            expect(add.filter(site => site.hadPath)).toEqual([]);
        }),
        { ...SEEDED, numRuns: 1000 },
    );
});

test('a path is widened only when asked', () => {
    expect(added('forum.example/nsfw')).toEqual([]);
    expect(added('forum.example/nsfw', { widen: true })).toEqual(['block forum.example']);
});

test('a site that a list both allows and blocks is blocked', () => {
    expect(added('sites1=+a.example a.example')).toEqual(['block a.example']);
});

test('a site on either list is left where it is', () => {
    const rules = [aRule('a.example'), aRule('b.example', { kind: 'allow' })];
    expect(plan('a.example b.example', { rules })).toMatchObject({
        add: [],
        skipped: [{ problem: 'listed' }, { problem: 'on-other-list' }],
    });
});

test('lists past the limits are refused', () => {
    expect(plan(numbered(10_000).join('\n'), { rules: [aRule('a.example')] }).overLimit).toBe(1);
    expect(readList(numbered(10_001).join('\n'))).toEqual({ refusal: 'too-many' });
    expect(readList('a.example,'.repeat(1_000_000))).toEqual({ refusal: 'too-many' });
    expect(readList('a'.repeat(MAX_LIST_BYTES + 1))).toEqual({ refusal: 'too-large' });
    expect(readList('# only a comment')).toEqual({ refusal: 'nothing' });
});
