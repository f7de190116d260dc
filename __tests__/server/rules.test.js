import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteField, setLogLevel } from 'firebase/firestore';
import { emulators } from '../../firebase.json';
import { NEW_ACCOUNT } from '../../functions/decisions/account';
import { accountFields } from '../../functions/documents';
import { fromRoot } from '../../scripts/paths';
import { DAY } from '../../src/core/days/units';
import { aProfile, EARLIER } from '../support/records';

const HOME = 'users/owner';
const SERVER_ONLY = [
    ...['slip:1', 'rule:a.example', 'preferences:preferences', 'reason:reason'].map(key => `${HOME}/records/${key}`),
    ...[`${HOME}/purchases/1`, `${HOME}/linkCodes/current`, 'wrongCodes/1', 'purchaseLocks/1', 'anything/else'],
];

let environment, callers;

const asServer = job => environment.withSecurityRulesDisabled(context => job(context.firestore()));
const setHome = fields => asServer(db => db.doc(HOME).set(fields));
const resetHome = () => setHome(accountFields({ ...NEW_ACCOUNT, profile: aProfile(), links: ['link-1'] }));

beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(fromRoot('firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
        projectId: `demo-rules-${process.pid}`,
        firestore: { ...emulators.firestore, rules },
    });
    callers = {
        owner: environment.authenticatedContext('owner').firestore(),
        'a signed-out caller': environment.unauthenticatedContext().firestore(),
        'a stranger': environment.authenticatedContext('stranger').firestore(),
        'a linked browser': environment.authenticatedContext('link-1', { owner: 'owner' }).firestore(),
    };
    await resetHome();
    await asServer(db => Promise.all(SERVER_ONLY.map(path => db.doc(path).set({ userId: 'owner' }))));
});
afterAll(() => environment.cleanup());

const expectNoAccess = (db, path) => {
    const document = db.doc(path);
    const reads = [document.get(), document.parent.get(), db.collectionGroup(document.parent.id).get()];
    const writes = [document.update({ timezone: 'UTC' }), document.parent.add({}), document.delete()];
    return Promise.all([...reads, ...writes].map(assertFails));
};

test.each(['a signed-out caller', 'a stranger', 'a linked browser'])('%s reads and writes nothing', async name => {
    for (const path of [HOME, ...SERVER_ONLY]) {
        await expectNoAccess(callers[name], path);
    }
});

test("a linked browser has no user's document of its own either", () =>
    expectNoAccess(callers['a linked browser'], 'users/link-1'));

test('nobody makes their own document, with Pro or without', async () => {
    await assertFails(callers['a stranger'].doc('users/stranger').set({ proStatus: 'active' }));
    await assertFails(
        callers['a stranger'].doc('users/stranger').set({ quitStartAt: 1, timezone: 'UTC', updatedAt: 1 }),
    );
});

describe('the owner', () => {
    test.each(SERVER_ONLY)('reaches %s only through the functions', path => expectNoAccess(callers.owner, path));

    test.each([
        { proStatus: 'active' },
        { proExpiresAt: Date.UTC(2100, 0) },
        { willRenew: true },
        { recheckAt: deleteField() },
        { role: 'admin' },
        { revision: 99 },
        { 'counts.rules': -1 },
        { links: ['link-2'] },
        { email: 'other@ebbline.example' },
        { closing: true },
        { timezone: 'UTC', proStatus: 'active' },
        { timezone: '<b>' },
        { timezone: deleteField() },
        { quitStartAt: 'yesterday' },
        { quitStartAt: Date.UTC(2100, 0) },
        { updatedAt: Date.UTC(2100, 0) },
        { updatedAt: EARLIER - 1 },
    ])('cannot write %j', fields => assertFails(callers.owner.doc(HOME).update(fields)));

    test('reads their document and edits its profile, but cannot delete it', async () => {
        const home = callers.owner.doc(HOME);
        const profile = { quitStartAt: EARLIER - DAY, timezone: 'America/Port-au-Prince', updatedAt: Date.now() };
        await assertSucceeds(home.update(profile));
        expect((await home.get()).data()).toMatchObject({ ...profile, proStatus: 'none' });
        await assertFails(home.delete());
    });

    test('writes nothing while the account is being deleted', async () => {
        await setHome({ closing: true, links: [] });
        await assertFails(callers.owner.doc(HOME).update({ quitStartAt: 1, timezone: 'UTC', updatedAt: 1 }));
        await resetHome();
    });
});
