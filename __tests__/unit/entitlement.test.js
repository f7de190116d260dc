import { DAY } from '../../src/core/days/units';
import { NO_ENTITLEMENT, hasPro, proStatusAt, styleInEffect } from '../../src/core/entitlement';
import { aStyle } from '../support/records';

const END = 100 * DAY;

test.each([
    ['none', false, -1, 'none'],
    ['active', false, -1, 'active'],
    ['active', false, 0, 'expired'],
    ['active', true, 400 * DAY, 'active'],
    ['grace', true, 16 * DAY - 1, 'grace'],
    ['grace', true, 16 * DAY, 'expired'],
    ['expired', true, -DAY, 'expired'],
])('%s, renewing: %s, %d ms after its end, is %s', (proStatus, willRenew, since, expected) => {
    const entitlement = { proStatus, willRenew, proExpiresAt: END };
    expect(proStatusAt(entitlement, END + since)).toBe(expected);
    expect(hasPro(entitlement, END + since)).toBe(['active', 'grace'].includes(expected));
});

test('a chosen style plays only with Pro', () => {
    const chosen = aStyle('panic', { style: 'ick', durationSec: 60 });
    expect(styleInEffect(chosen, NO_ENTITLEMENT, 0)).toMatchObject({ style: 'surprise', durationSec: 30 });
    expect(styleInEffect(chosen, { proStatus: 'active', proExpiresAt: END, willRenew: false }, 0)).toBe(chosen);
});
