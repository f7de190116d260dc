import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileBlockList } from '../../../scripts/blocklist/compile';
import { parseVisited, recall } from '../../../scripts/blocklist/measure';
import { updatePublicList } from '../../../scripts/blocklist/update';
import { openBuiltInList } from '../../../src/core/matching/builtInList';
import { blocks } from '../../../src/core/matching/causes';
import { MIXED_SITES } from '../../../src/core/matching/mixedSites';

let folder;
let publicFolder;

const saved = text => {
    const file = path.join(folder, 'list.txt');
    writeFileSync(file, text);
    return file;
};

const compile = (...extraFiles) => {
    const compiled = compileBlockList({ extraFiles, publicFolder });
    return { ...compiled, causeOf: openBuiltInList(compiled.index, compiled.rules) };
};

beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'ebbline-lists-'));
    publicFolder = path.join(folder, 'public');
});

afterEach(() => rmSync(folder, { recursive: true }));

test('our own list compiles whole, best known first, and leaves mixed sites open', () => {
    const { skipped, safari, causeOf } = compile();
    expect(skipped).toEqual([]);
    expect(safari.find(({ cause }) => cause === 'listed').conditions[0].requestDomains[0]).toBe('pornhub.com');
    expect(MIXED_SITES.flatMap(site => site.domains).filter(domain => blocks(causeOf(domain)))).toEqual([]);
});

test('bad and dangerous lines are reported by number and skipped, and the rest compiles', () => {
    const lines = {
        'a.example': undefined,
        nonsense: 'no-dot',
        'blogspot.com': 'shared-host',
        'tumblr.com': 'shared-host',
        'one.tumblr.com': undefined,
        'forum.nofap.com': 'never-block',
        'forum.example/adult': 'has-path',
        '@@||b.example^': 'allow-rule',
    };
    const { skipped, causeOf } = compile(saved(Object.keys(lines).join('\n')));

    const problems = Object.values(lines).flatMap((problem, at) => (problem ? { line: at + 1, problem } : []));
    expect(skipped).toMatchObject(problems);
    const hosts = 'a.example one.tumblr.com two.tumblr.com a.blogspot.com forum.nofap.com forum.example b.example';
    expect(hosts.split(' ').filter(host => blocks(causeOf(host)))).toEqual(['a.example', 'one.tumblr.com']);
});

describe('updating a public list', () => {
    const LIST = '# Title: A list\n# Licence: MIT\n0.0.0.0 a.example\n||b.example^\nc.example\nbad_name.example\n';
    let answer;
    const server = createServer((_, response) => answer(response));
    const update = () =>
        updatePublicList({ address: `http://127.0.0.1:${server.address().port}/hosts` }, publicFolder, '2099-01-02');
    const copies = () => readdirSync(publicFolder).map(name => readFileSync(path.join(publicFolder, name), 'utf8'));

    beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
    afterAll(() => {
        server.close().closeAllConnections();
    });
    beforeEach(() => {
        answer = response => response.end(LIST);
    });

    test('a download is cleaned, keeps its credit, and is merged with its date', async () => {
        expect(await update()).toMatchObject({ size: 3, skipped: [{ line: 6, problem: 'bad-character' }] });
        const { rules, causeOf } = compile();
        expect(causeOf('www.b.example')).toBe('listed');
        expect(rules.date).toBe('2099-01-02');
        expect(rules.credits).toEqual([expect.stringContaining('/hosts'), 'Title: A list', 'Licence: MIT']);
    });

    test('a file with other line ends, capitals and a byte-order mark gives the same copy', async () => {
        await updatePublicList({ address: saved(LIST) }, publicFolder, '2099-01-02');
        const plain = copies();
        const variant = `\ufeff${LIST.replaceAll('example', 'EXAMPLE').replaceAll('\n', '\r\n')}`;
        await updatePublicList({ address: saved(variant) }, publicFolder, '2099-01-02');
        expect(copies()).toEqual(plain);
    });

    test.each([
        ['503', response => response.writeHead(503).end(LIST)],
        ['not a list', response => response.end('<html> Sign in at wifi.example or portal.example </html>')],
        ['not a list', response => response.end()],
        ['shrank', response => response.end('a.example')],
        ['terminated', response => response.write(`${LIST}d.exam`, () => response.destroy())],
    ])('a failure (%s) leaves the last good copy', async (message, failing) => {
        await update();
        const good = copies();
        answer = failing;
        await expect(update()).rejects.toMatchObject({ message: expect.stringContaining(message) });
        expect(copies()).toEqual(good);
    });
});

test('blocklist:check answers for each host as it was given', () => {
    const file = saved('\ufeffWWW.Erome.com\r\n\r\n# note\r\nnews.example\r\nhttps://a.xxx/b\r\nnews.example');
    expect(execFileSync('npm', ['run', '-s', 'blocklist:check', '--', file], { encoding: 'utf8' })).toBe(
        'WWW.Erome.com\tblocked\nnews.example\tallowed\nhttps://a.xxx/b\tblocked\nnews.example\tallowed\n',
    );
});

test('recall counts a site once, at its best rank', () => {
    const csv = 'origin,rank\nhttps://a.example,1000\nhttps://m.a.example,5000\nhttps://b.example,4000\n';
    expect(recall(parseVisited(csv), host => host === 'a.example')).toEqual({ sites: 2, bySite: 0.5, byRank: 0.8 });
});
