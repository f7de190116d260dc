import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE } from '../../src/core/days/units';
import { MAX_LIST_BYTES } from '../../src/core/protection/readList';
import { setUpPhones } from '../support/phone';
import { expectSnapshot, expectStored, tapThrough, withBrowserLayer } from '../support/phoneProtection';
import { aRule, aSuggestion } from '../support/records';

const openPhone = setUpPhones();
const scratch = mkdtempSync(path.join(tmpdir(), 'ebbline-lists-'));
afterAll(() => rmSync(scratch, { recursive: true }));

const openEditor = async records => {
    const phone = await openPhone({ pro: true, records });
    await tapThrough(phone, 'Protection', 'Block list');
    return phone;
};
const add = async (phone, text) => {
    await phone.fill(/^(Block|Allow) a site$/, text);
    await phone.tap('Add');
};
const typed = phone => phone.page.$eval('#app input', field => field.value);
const pick = async (phone, file) => {
    const [chooser] = await Promise.all([phone.page.waitForFileChooser(), phone.tap('Choose a file')]);
    await chooser.accept([file]);
};

test('check 9: a site is added once, and can be moved, removed and added again', async () => {
    const phone = await openEditor();
    await add(phone, 'bücher.example');
    await phone.see('1 blocked site');
    expect(await phone.shows(/bücher/)).toBe(false);
    const before = await phone.stored('rule');
    await add(phone, 'xn--bcher-kva.example');
    await phone.see('Already on your list');
    expect(await phone.stored('rule')).toEqual(before);

    await tapThrough(phone, 'Allowed', 'Add');
    await phone.see('Already on your list');
    await phone.tap('Move to Allowed');
    await phone.see('1 allowed site');
    await tapThrough(phone, 'Show names', 'Remove bücher.example', 'Remove');
    await phone.see('No allowed sites');
    await add(phone, 'HTTPS://www.Bücher.example:8443/a?b=1');
    await phone.see(/covers the whole site/);
    await expectStored(phone, 'rule', [{ domain: 'xn--bcher-kva.example', kind: 'allow', deleted: false }]);
});

test('a paste adds what it can; bad text is named, stays text and stays in the field', async () => {
    const phone = await openEditor();
    await add(phone, 'a.example, b.example, nonsense');
    await phone.see('Added 2 sites.');
    await phone.see(/“nonsense”: A site’s name needs a dot/);
    expect(await typed(phone)).toBe('nonsense');

    await add(phone, 'co.uk');
    await phone.see(/ending that many sites share/);
    await add(phone, '<b>x</b>.example $t(title){{text}}$&.example \u202e🙂.example');
    await phone.see(/“<b>x<\/b>.example”: Use only.*\n“\$t\(title\){{text}}\$&.example”: Use only.*\n“🙂.example”/);

    await phone.control('Storage: full');
    await add(phone, 'c.example');
    await phone.see(/couldn’t be saved/);
    expect(await typed(phone)).toBe('c.example');
    await expectStored(phone, 'rule', [{ domain: 'a.example' }, { domain: 'b.example' }]);
});

test('the built-in list checks a site, asks before it is switched off, and suggests mixed sites on request', async () => {
    const phone = await openEditor();
    await phone.tap('Built-in');
    await phone.see(/^[\d,]+ sites · /);
    await phone.fill('Check a site', 'https://example.xxx/page');
    await phone.see('Its ending is reserved for adult sites.');
    await tapThrough(phone, 'Adult sites', 'Turn off', 'Block it');
    await phone.see('It’s on your own list.');

    expect(await phone.shows('Reddit')).toBe(false);
    await tapThrough(phone, 'Suggest mixed sites', 'Reddit');
    await expectSnapshot(phone, { categoryOn: false, block: ['reddit.com', 'redd.it', 'example.xxx'] });
});

test('"Not an adult site?" allows nothing until it is confirmed in the editor', async () => {
    const phone = await withBrowserLayer(await openEditor([aSuggestion('other.example')]));
    await tapThrough(phone, '1 site to review', 'Keep it blocked');
    await phone.see('No allowed sites');
    await phone.control('Visit', 'free-porn-videos.example');
    await phone.tap('Not an adult site?');
    await phone.see(/^Noted/);
    expect(await phone.stored('rule')).toEqual([]);
    await tapThrough(phone, 'Close', '1 site to review', 'Allow it');
    await expectSnapshot(phone, { allow: ['free-porn-videos.example'] });
    await expectStored(phone, 'suggestion', [{ deleted: true }, { deleted: true }]);
});

test('a row can leave the list while the others are still being measured', async () => {
    const phone = await openEditor([aSuggestion('a.example'), aSuggestion('b.example')]);
    await phone.see('2 sites to review');
    await phone.page.evaluate(lag => {
        const start = window.setTimeout;
        window.setTimeout = (job, delay) => start(job, delay || lag);
    }, MINUTE);
    await tapThrough(phone, '2 sites to review', 'Keep it blocked');
    await phone.seeGone('a.example');
    await phone.pass(MINUTE);
    await phone.see('b.example');
});

test('an import shows what it will add and skip before it saves, and refuses what is too big', async () => {
    const phone = await openEditor([aRule('adult.example')]);
    await phone.tap('Import');
    const huge = path.join(scratch, 'huge.txt');
    writeFileSync(huge, Buffer.alloc(MAX_LIST_BYTES + 1, 'a'));
    await pick(phone, huge);
    await phone.see(/over 20 MB/);

    await pick(phone, path.join(__dirname, '../fixtures/lists/leechblock.txt'));
    await phone.see('Add 3 sites');
    await phone.tap('Skipped (10)');
    await phone.see(/^forum.example\/nsfw\nOnly part of a site/);
    await phone.tap('Block whole sites');
    expect(await phone.stored('rule')).toHaveLength(1);
    await phone.tap('Add 4 sites');
    const toast = await (await phone.see('Dismiss')).boundingBox();
    const back = await (await phone.see('Back')).boundingBox();
    expect(toast.y).toBeGreaterThan(back.y + back.height);
    await phone.tap('Import');

    await phone.fill('Or paste a list', '# hosts\n0.0.0.0 CLIPS.example\n\n0.0.0.0 cams.example');
    await tapThrough(phone, 'Preview', 'Add 1 site');
    await expectSnapshot(phone, {
        block: ['cams.example', 'wild.example', 'forum.example', 'clips.example', 'adult.example'],
        allow: ['help.adult.example'],
    });
});
