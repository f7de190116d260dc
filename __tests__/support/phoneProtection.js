import { retryUntilSuccess } from '../../scripts/polling';

/** Waits until the native side's snapshot holds these values. */
export const expectSnapshot = (phone, values) =>
    retryUntilSuccess(async () => expect(await phone.knob('snapshot')).toMatchObject(values));

export const expectStored = (phone, type, records) =>
    retryUntilSuccess(async () => expect(await phone.stored(type)).toMatchObject(records));

/** What the user sees in the browser or app that they went to. */
export const expectOutside = (phone, text) =>
    retryUntilSuccess(async () => expect(await phone.knob('outside')).toBe(text));

export const tapThrough = async (phone, ...names) => {
    for (const name of names) {
        await phone.tap(name);
    }
};

/** As if the user had enabled the extension or the accessibility service earlier. */
export const withBrowserLayer = async (phone, platform = 'android') => {
    await phone.control(`Platform: ${platform}`);
    await phone.control('Browser layer: on');
    await expectSnapshot(phone, { version: 1 });
    return phone;
};
