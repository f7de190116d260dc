import { emulatorSettings } from '../../../dev/emulators';
import { firebaseAuth, renewIdToken } from '../../../extension/account/auth';
import { openLinkState } from '../../../extension/account/linkState';
import { browserStorage } from '../../../extension/background/browserStorage';
import { startBackground } from '../../../extension/background/startBackground';
import { safariEngine } from '../../../extension/engines/safariEngine';
import { openRecordStore } from '../../../src/core/storage/recordStore';
import storedLink from '../../fixtures/formats/browser-link-v1.json';
import { anEvent, aRule } from '../../support/records';
import { installSafari } from '../../support/safariStandIn';

// Safari on macOS, which links as the other desktop browsers do.

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

let safari;
beforeEach(() => {
    jest.clearAllTimers();
    safari = installSafari();
});

const standingWith = async firebase => {
    startBackground(safariEngine, { firebase, auth: firebaseAuth });
    return (await safari.ask('account', 'status')).standing;
};

test('without Firebase settings it says that accounts are not set up', async () => {
    expect(await standingWith(null)).toEqual({ kind: 'noAccounts' });
});

test('the stored sample of a link opens', async () => {
    await browserStorage.setMany(storedLink);
    expect((await openLinkState(browserStorage)).get()).toMatchObject({ refreshToken: 'sample-refresh-token' });
});

test('an unlinking that was cut short is finished at the next start', async () => {
    await (await openRecordStore(browserStorage)).save([aRule('private.example')]);
    await (await openLinkState(browserStorage)).update(() => ({ stage: 'forgetting', ending: 'here' }));

    expect(await standingWith(emulatorSettings)).toEqual({ kind: 'unlinked', ending: 'here', ownEvents: 0 });
    expect(JSON.stringify(await safari.chrome.storage.local.get(null))).not.toContain('private.example');
});

test('events that are to join the account outlast a linking that is cut short', async () => {
    const background = startBackground(safariEngine, { firebase: emulatorSettings, auth: { signIn: async () => '' } });
    const { records, installation } = await background.state;
    const event = anEvent({ deviceId: installation.get().deviceId });
    await records.save([event]);
    global.fetch = async () => Response.json({ result: { customToken: 'token', deviceId: 'link-1' } });
    jest.spyOn(safari.chrome.storage.local, 'set').mockRejectedValue(new Error('Killed'));

    expect(await safari.ask('account', 'link', { code: '7K2M-9QXD-04TB', keepOwnEvents: true })).toBe('failed');
    expect((await openRecordStore(browserStorage)).all('event')).toEqual([event]);
});

test.each([
    [{ transitionType: 'link' }, true],
    [{ transitionType: 'reload' }, false],
    [{ transitionType: 'link', transitionQualifiers: ['client_redirect'] }, false],
    [{ frameId: 3 }, false],
])('whether the navigation %j counts as use: %s', async (details, counts) => {
    await standingWith(emulatorSettings);
    await safari.chrome.webNavigation.onCommitted.fire({
        tabId: 1,
        frameId: 0,
        url: 'https://news.example/',
        ...details,
    });
    await jest.advanceTimersByTimeAsync(2000);
    expect((await safari.chrome.storage.session.getKeys()).includes('usedAt')).toBe(counts);
});

test.each([
    [400, 'TOKEN_EXPIRED', 'link-revoked'],
    [400, 'USER_NOT_FOUND', 'link-revoked'],
    [400, 'USER_DISABLED', 'link-revoked'],
    [400, 'API key not valid. Please pass a valid API key.', 'server-error'],
    [429, 'QUOTA_EXCEEDED', 'server-error'],
])('a renewal answered %i %s means %s', async (status, message, reason) => {
    global.fetch = async () => Response.json({ error: { code: status, message } }, { status });
    await expect(renewIdToken('https://tokens.example', 'key', 'token')).rejects.toMatchObject({ reason });
});
