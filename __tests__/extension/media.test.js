import { retryUntilSuccess } from '../../scripts/polling';
import fontFiles from '../../src/assets/fonts.json';
import { browserForBlocking, changed } from '../support/blockingSetup';
import { CATALOGUE } from '../support/bundledContent';
import { aStyle } from '../support/records';

// The player replaces failed media with text, so a broken asset URL fails no other extension test.

const extension = browserForBlocking();

const MEMES = CATALOGUE.filter(item => item.style === 'memes');

beforeEach(() =>
    extension.save(aStyle('blocked', changed({ style: 'memes', itemCount: 1, durationSec: 120, soundOn: true }))),
);

/** The player picks the least recently shown item, so this marks every item of another type as shown. */
const setNextItemType = async type => {
    for (const item of MEMES.filter(meme => meme.type !== type)) {
        await extension.ask('ledger', 'itemShown', item.id);
    }
};

const expectPositiveValue = (page, expression) =>
    retryUntilSuccess(async () => expect(await page.evaluate(expression)).toBeGreaterThan(0));

test('an image item is decoded', async () => {
    await setNextItemType('image');
    const page = await extension.interrupted();
    await expectPositiveValue(page, `document.querySelector('img').naturalWidth`);
});

test('a video item plays', async () => {
    await setNextItemType('video');
    const page = await extension.interrupted();
    await expectPositiveValue(page, `document.querySelector('video').currentTime`);
});

test('audio plays after a click allows playback', async () => {
    const page = await extension.interrupted();
    await expectPositiveValue(page, `document.querySelector('audio').duration`);
    await page.mouse.click(1, 1);
    await expectPositiveValue(page, `document.querySelector('audio').currentTime`);
});

test('every bundled font loads', async () => {
    const page = await extension.interrupted();
    const expectedStatuses = Object.keys(fontFiles).map(() => 'loaded');
    await retryUntilSuccess(async () =>
        expect(await page.evaluate('[...document.fonts].map(font => font.status)')).toEqual(expectedStatuses),
    );
});
