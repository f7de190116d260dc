import { retryUntilSuccess } from '../../scripts/polling';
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

test("the style's audio file loads when sound is on", async () => {
    const page = await extension.interrupted();
    await expectPositiveValue(page, `document.querySelector('audio').duration`);
});
