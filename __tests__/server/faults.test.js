import { proAccount, pullRecords, serverFor } from '../support/accounts';
import { documentsOf } from '../support/firestore';
import { startFunctionsHost } from '../support/functionsHost';
import { aRule, aSlip } from '../support/records';
import { byKey, openDevice } from '../support/syncDevice';

let host;
afterEach(() => host.kill());

test("200 accounts sync at once, with the same record ids, and none sees another's", async () => {
    host = await startFunctionsHost();
    const accounts = await Promise.all(Array.from({ length: 200 }, () => proAccount(undefined, host.url)));
    await Promise.all(
        accounts.map(async ({ uid, server }, n) => {
            const records = [
                aSlip({ id: 'same', note: uid }),
                aRule('same.example', { createdAt: n }),
                aRule(`${n}.example`),
            ];
            const [phone, tablet] = [await openDevice({ server }), await openDevice({ server })];
            await phone.save(...records);
            expect(await phone.sync()).toMatchObject({ waiting: 0, error: null });
            await tablet.sync();
            expect(byKey(tablet.records())).toEqual(byKey(records));
        }),
    );
}, 180_000);

test('a server killed at the second page of a push loses and doubles nothing', async () => {
    host = await startFunctionsHost({ diesAtCall: 3 });
    const account = await proAccount();
    const slips = Array.from({ length: 600 }, () => aSlip());
    const phone = await openDevice({ server: serverFor(account.idToken, host.url) });
    await phone.save(...slips);

    expect(await phone.sync()).toMatchObject({ error: 'unreachable', waiting: 100 });

    const restarted = await openDevice({ server: account.server, storage: phone.storage });
    expect(await restarted.sync()).toMatchObject({ error: null, waiting: 0 });
    expect(await pullRecords(account)).toEqual(slips);
    expect((await documentsOf(account))[`users/${account.uid}`]).toMatchObject({
        revision: 600,
        counts: { stored: 600 },
    });
});
