import { grantPro, signedInAccount } from '../../scripts/emulators/accounts';

export * from '../../scripts/emulators/accounts';

export const proAccount = async (email, functionsUrl) => {
    const account = await signedInAccount(email, functionsUrl);
    await grantPro(account);
    return account;
};
