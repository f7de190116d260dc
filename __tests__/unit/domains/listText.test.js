import fc from 'fast-check';
import { parseListText } from '../../../src/core/domains/listText';
import { anyDomain, SEEDED } from '../../support/anyDomain';

const domainsOf = text => parseListText(text).entries.map(entry => entry.domain);

test('a pasted line gives its good names and names the bad one', () => {
    const pasted = 'a.example, b.example, nonsense';
    expect(domainsOf(pasted)).toEqual(['a.example', 'b.example']);
    expect(parseListText(pasted).bad).toEqual([{ line: 1, text: 'nonsense', problem: 'no-dot' }]);
});

test("a hosts file gives its blocks, without the machine's own names or real addresses", () => {
    const hosts = [
        '127.0.0.1 localhost localhost.localdomain',
        '255.255.255.255 broadcasthost',
        'fe80::1%lo0 localhost',
        '0.0.0.0 0.0.0.0',
        '0.0.0.0\ta.example  b.example#see c.example',
        ':: d.example',
        '192.0.2.7 search.example',
    ].join('\n');
    expect(domainsOf(hosts)).toEqual(['a.example', 'b.example', 'd.example']);
    expect(parseListText(hosts).bad).toEqual([{ line: 7, text: 'search.example', problem: 'not-a-block' }]);
});

test('exceptions and paths are marked, so that nobody takes them for blocks of a whole site', () => {
    const { entries } = parseListText('@@||a.example^\n||b.example/adult/\nc.example/r/adult\n||d.example^$all');
    expect(entries.map(({ domain, kind, hadPath }) => [domain, kind, hadPath])).toEqual([
        ['a.example', 'allow', false],
        ['b.example', 'block', true],
        ['c.example', 'block', true],
        ['d.example', 'block', false],
    ]);
});

test.each([
    'news.example##.banner',
    'a.example,b.example#@#.banner',
    '||cdn.example^$third-party',
    '||cdn.example^$domain=a.example|b.example',
    '/adult[0-9]+\\.example/',
])('the adblock rule %s blocks no site', text => {
    expect(parseListText(text)).toEqual({ entries: [], bad: [{ line: 1, text, problem: 'unsupported-rule' }] });
});

test('form, case, line ends, comments, blank rows and a byte-order mark change nothing', () => {
    const form = fc.constantFrom(
        name => name,
        name => `  ${name.toUpperCase()}\t`,
        name => `0.0.0.0 ${name} # note`,
        name => `||${name}^`,
        name => `"${name}";;`,
        name => `- https://www.${name}/`,
    );
    const filler = fc.constantFrom('', ',,', '# a.example', '! b.example', '[Adblock Plus 2.0]');
    const rows = fc.array(fc.tuple(anyDomain, form, filler));
    const lineEnds = fc.constantFrom('\n', '\r\n', '\r');
    const property = fc.property(rows, lineEnds, fc.constantFrom('', '\ufeff'), (list, lineEnd, mark) => {
        const text = mark + list.flatMap(([name, write, extra]) => [write(name), extra]).join(lineEnd);
        const { entries, bad } = parseListText(text);
        expect(entries.map(({ domain, line }) => [domain, line])).toEqual(list.map(([name], at) => [name, at * 2 + 1]));
        expect(bad).toEqual([]);
    });
    fc.assert(property, SEEDED);
});
