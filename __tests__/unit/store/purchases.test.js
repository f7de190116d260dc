import { ACTIVE_PRO } from '../../../dev/seed/activePro';
import { NO_ENTITLEMENT } from '../../../src/core/entitlement';
import { signOut } from '../../../src/store/account/leave';
import { buy, checkStore } from '../../../src/store/account/purchases';
import { selectEntitlement } from '../../../src/store/selectors';
import { memoryServer } from '../../support/memoryServer';
import { openPhoneStore, settle } from '../../support/phoneStore';

const PURCHASE = { ...ACTIVE_PRO, receipt: { store: 'apple', token: '1' } };

const createDeferred = () => {
    const deferred = {};
    deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
    return deferred;
};

let billing, server, verificationResponse;
beforeEach(() => {
    const backend = memoryServer();
    backend.setPro(false);
    verificationResponse = createDeferred();
    server = {
        ...backend.serverFor(null),
        verifyPurchase: jest.fn(async () => {
            await verificationResponse.promise;
            backend.setPro(true);
            return { entitlement: ACTIVE_PRO };
        }),
    };
    billing = {
        getEntitlement: async () => null,
        purchase: async () => ({ outcome: 'purchased', entitlement: PURCHASE }),
    };
});

const openPhone = options => openPhoneStore({ backend: { serverFor: () => server }, billing, ...options });

const openSignedInPhone = async () => {
    const phone = await openPhone();
    await phone.signIn();
    return phone;
};

/** Dispatches `thunk` without waiting for its result. */
const startThunk = (phone, thunk) =>
    phone.run(dispatch => {
        dispatch(thunk);
    });

test('a pull that started before a purchase does not overwrite the new entitlement', async () => {
    const { storage } = await openSignedInPhone();
    const stalePage = await server.pullChanges({ cursor: null });
    const pullResponse = createDeferred();
    // Later pulls never respond, so they cannot correct the entitlement.
    jest.spyOn(server, 'pullChanges')
        .mockReturnValueOnce(pullResponse.promise)
        .mockReturnValue(createDeferred().promise);
    const phone = await openPhone({ storage });
    verificationResponse.resolve();
    await phone.run(buy(billing, 'pro.yearly'));

    pullResponse.resolve(stalePage);
    await settle();

    expect(selectEntitlement(phone.getState())).toEqual(ACTIVE_PRO);
});

test('a store check during a verification does not send the receipt again', async () => {
    const phone = await openSignedInPhone();
    await startThunk(phone, buy(billing, 'pro.yearly'));
    await startThunk(phone, checkStore);

    verificationResponse.resolve();
    await settle();

    expect(server.verifyPurchase).toHaveBeenCalledTimes(1);
});

test('a verification that completes during sign-out stores neither its entitlement nor its receipt', async () => {
    const phone = await openSignedInPhone();
    await startThunk(phone, buy(billing, 'pro.yearly'));
    const { removeMany } = phone.storage;
    // Sign-out removes the login after the entitlement.
    phone.storage.removeMany = async keys => {
        if (keys.includes('documents/login.json')) {
            verificationResponse.resolve();
            await settle();
        }
        return removeMany(keys);
    };

    await phone.run(signOut);

    await expect(server.verifyPurchase.mock.results[0].value).resolves.toEqual({ entitlement: ACTIVE_PRO });
    expect(selectEntitlement(phone.getState())).toEqual(NO_ENTITLEMENT);
    expect(phone.getState().account.purchase.latest).toBeNull();
});
