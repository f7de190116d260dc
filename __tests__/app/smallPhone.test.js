import { sampleHistory } from '../../dev/seed/sampleHistory';
import { retryUntilSuccess } from '../../scripts/polling';
import { setUpPhones } from '../support/phone';
import { tapThrough } from '../support/phoneProtection';
import { aProfile } from '../support/records';

const openPhone = setUpPhones();

const VIEWPORT = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;

/** Waits until no scroll view or viewport edge clips `element`. The threshold allows for subpixel rounding. */
const expectFullyVisible = element =>
    retryUntilSuccess(async () => expect(await element.isIntersectingViewport({ threshold: 0.99 })).toBe(true));

/** A browser has no on-screen keyboard, so this shrinks the viewport as `KeyboardAvoidingView` does. */
const showKeyboard = phone => phone.page.setViewport({ ...VIEWPORT, height: VIEWPORT.height - KEYBOARD_HEIGHT });

const focusField = async (phone, label) => {
    const field = await phone.page.waitForSelector(`textarea[aria-label="${label}"]`);
    await field.focus();
    return field;
};

test('Home shows the protection strip without scrolling after months of use', async () => {
    const now = Date.parse('2026-06-15T12:00Z');
    const { records, quitStartAt } = sampleHistory({ now, timezone: 'UTC' });
    const profile = aProfile({ quitStartAt, timezone: 'UTC' });
    const phone = await openPhone({ ...VIEWPORT, now, records: [...records, profile] });

    await expectFullyVisible(await phone.see('Blocking needs Pro'));
});

test('Home shows the totals without scrolling on the first day', async () => {
    const phone = await openPhone(VIEWPORT);

    await expectFullyVisible(await phone.see('At 20 min an urge'));
});

test('a page scrolls its focused field above the keyboard', async () => {
    const phone = await openPhone(VIEWPORT);
    await tapThrough(phone, 'Protection', 'Block list', 'Import');
    const field = await focusField(phone, 'Or paste a list');

    await showKeyboard(phone);

    await expectFullyVisible(field);
});

test('a popup scrolls its focused field above the keyboard', async () => {
    const phone = await openPhone(VIEWPORT);
    await phone.tap('I slipped');
    const field = await focusField(phone, 'Note (optional)');

    await showKeyboard(phone);

    await expectFullyVisible(field);
});
