import { randomUUID } from 'node:crypto';
import { latestSignInLink } from '../../dev/emulatorAuth';

// What a user does to their account, on a phone from `openPhone`.

export const newEmail = () => `${randomUUID().slice(0, 13)}@ebbline.example`;

/** From the Sign in screen. Resolves with the link that would have been emailed. */
export const requestLink = async (phone, email) => {
    await phone.fill('Email', email);
    await phone.tap('Email me a link');
    await phone.see('Check your email');
    return latestSignInLink(email);
};

/** From the Sign in screen. Does not wait for the result. */
export const followLink = async (phone, email) => phone.control('Open link', await requestLink(phone, email));

/** From any tab, with no question to answer about merging. Ends on Settings, and resolves with the address. */
export const signIn = async (phone, email = newEmail()) => {
    await phone.tap('Settings');
    await phone.tap('Sign in');
    await followLink(phone, email);
    await phone.see('Signed in');
    return email;
};

/** From any tab, signed in on the free plan. Ends on Settings once everything has synced. */
export const buyPro = async phone => {
    await phone.tap('Settings');
    await phone.tap('Free plan');
    await phone.tap('Subscribe');
    await phone.see('Pro is on');
    await phone.tap('Continue');
    await phone.see('Everything is up to date');
};

/** From any tab. Saves waiting for the timer, and ends on Settings. */
export const syncNow = async phone => {
    await phone.tap('Settings');
    await phone.tap('Sync now');
};

export const openDevices = async phone => {
    await phone.tap('Protection');
    await phone.tap('Linked devices');
};

/** From the Devices screen. The popup closes by itself once a browser has used the code. */
export const showLinkCode = async phone => {
    await phone.tap('Link a browser');
    return (await phone.see(/^\w{4}-\w{4}-\w{4}$/)).evaluate(code => code.innerText);
};

/** From any tab. Ends on Home. */
export const seeUrgesResisted = async (phone, count) => {
    await phone.tap('Home');
    await phone.see(new RegExp(`^Urges resisted: ${count}\\.`));
};
