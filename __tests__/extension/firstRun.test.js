import { waitUntil } from '../../scripts/polling';
import { grantPro } from '../support/accounts';
import { press, textOf, waitForText, waitForView } from '../support/extensionPage';
import { browserForLinking, onServer } from '../support/linkingSetup';
import { expectShown } from '../support/pageAudit';

const extension = browserForLinking({ restartable: true });

const waitForHeartbeat = (account, field, value) =>
    waitUntil(
        async () => (await onServer(account, 'device'))[0][field] === value,
        `a heartbeat with ${field} ${value}`,
    );

test('set-up opens on install and follows each step live, and the heartbeat tells the phone the same', async () => {
    const installed = await extension.tabAt('firstRun.html');
    await expectShown(installed, '1 of 4 done', 'setup-new');

    const account = await extension.link();
    await expectShown(installed, '2 of 4 done', 'setup-linked');
    await waitForHeartbeat(account, 'coversPrivateWindows', false);

    await extension.allowPrivateWindows();
    const page = await extension.tabAt('firstRun.html');
    await waitForText(page, '3 of 4 done');
    await waitForHeartbeat(account, 'coversPrivateWindows', true);

    await press(page, 'Open the test address');
    await waitForView(await extension.tabAt('interruption.html'), 'Protection works');
    await expectShown(page, 'You are set', 'setup-done');
    expect(await extension.events()).toEqual([]);

    await extension.revokeSiteAccess();
    await waitForText(page, 'Allow on all sites');
    expect(await textOf(page)).not.toContain('You are set');
    await waitForHeartbeat(account, 'extensionEnabled', false);
    await expectShown(await extension.popupOver(), 'Site access is off', 'popup-no-site-access');

    await grantPro(account, 'expired');
    await extension.sync();
    await expectShown(page, 'Pro is not active', 'setup-expired-no-site-access');
});
