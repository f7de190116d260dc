import { memoryStorage } from '../../../dev/memoryStorage';
import { documentKey } from '../../../src/core/storage/document';
import { writeMirrored } from '../../../src/core/storage/mirror';
import { accountReducer, accountSlices } from '../../../src/store/account/state';
import sample from '../../fixtures/formats/account-v1.json';

test('the account’s stored documents of version 1 open', async () => {
    const storage = memoryStorage();
    await writeMirrored(
        storage,
        Object.entries(sample).map(([name, value]) => [documentKey(name), [value]]),
    );
    const actions = [];
    for (const slice of accountSlices) {
        await slice.load(action => actions.push(action), undefined, { services: { storage }, documents: new Map() });
    }
    expect(actions.reduce(accountReducer, undefined)).toMatchObject(sample);
});
