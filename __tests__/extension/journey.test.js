import { retryUntilSuccess } from '../../scripts/polling';
import { serverFor } from '../support/accounts';
import { getVisibleView, waitForText, waitForView } from '../support/extensionPage';
import { browserForLinking, enterCode, resist } from '../support/linkingSetup';
import { setUpPhones } from '../support/phone';
import { buyPro, openDevices, seeUrgesResisted, showLinkCode, signIn, syncNow } from '../support/phoneAccount';
import { tapThrough } from '../support/phoneProtection';

const extension = browserForLinking();
const openPhone = setUpPhones();

/** Skips the wait for the browser's next round, until the phone's change has come with one. */
const afterNextRound = assertion =>
    retryUntilSuccess(async () => {
        await extension.sync();
        await assertion(await extension.status());
    });

test('from signing in on the phone to an urge resisted in a linked browser, and unlinking it', async () => {
    const phone = await openPhone();
    await signIn(phone);
    await buyPro(phone);

    await openDevices(phone);
    const setUp = await extension.tabAt('firstRun.html');
    await enterCode(setUp, await showLinkCode(phone));
    await waitForText(setUp, 'Synced just now');
    await phone.see(/ is linked\.$/);

    await tapThrough(phone, 'Dismiss', 'Back', 'Block list');
    await phone.fill('Block a site', 'adult.example');
    await phone.tap('Add');
    await phone.see('1 blocked site');
    await phone.tap('Back');
    await afterNextRound(async () => expect(await extension.stored()).toContain('adult.example'));

    const tab = await extension.open('https://www.adult.example/videos?id=1');
    await waitForView(tab, 'player');
    await resist(tab);
    expect(extension.web.requestsTo('adult.example')).toEqual([]);
    await retryUntilSuccess(() => expect(extension.wire.calls('pushChanges').at(-1).status).toBe(200));
    await syncNow(phone);
    await seeUrgesResisted(phone, 1);

    await openDevices(phone);
    await tapThrough(phone, /^Unlink (Chrome|Firefox) on/, 'Unlink');
    await afterNextRound(({ standing }) => expect(standing.kind).toBe('unlinked'));
    await setUp.bringToFront();
    await waitForText(setUp, 'This browser was unlinked');

    const token = extension.wire.calls('pushChanges').at(-1).headers.authorization.replace('Bearer ', '');
    await expect(serverFor(token).pullChanges({ cursor: null })).rejects.toMatchObject({ reason: 'link-revoked' });
    expect(await getVisibleView(await extension.open('https://adult.example/'))).toBe('Site');
});
