import { sampleHistory } from '../../dev/seed/sampleHistory';
import { setUpPhones } from '../support/phone';
import { aProfile, aReason, aStyle } from '../support/records';
import { expectFinished } from '../support/screenAudit';

const openPhone = setUpPhones();

describe.each(['dark', 'light'])('in the %s theme', appearance => {
    const visit = async (phone, name, taps, landmark) => {
        for (const control of taps) {
            await phone.tap(control);
        }
        await phone.see(landmark);
        await expectFinished(phone, `${name}-${appearance}`);
    };

    test('the tabs and their popups are accessible and fit a small phone', async () => {
        const now = Date.parse('2026-06-15T12:00Z');
        const { records, quitStartAt } = sampleHistory({ now, timezone: 'UTC' });
        const phone = await openPhone({
            now,
            pro: true,
            settings: { appearance },
            records: [...records, aProfile({ quitStartAt, timezone: 'UTC' })],
        });
        await visit(phone, 'home', [], 'Panic');
        await visit(phone, 'slip', ['I slipped'], 'Log a slip');
        await visit(phone, 'progress', ['Cancel', 'Progress'], 'Milestones');
        await visit(phone, 'patterns', ['Patterns'], 'Time of day');
        await visit(phone, 'history', ['History', 'Show sites and notes'], /\.example$/);
        await visit(phone, 'styles', ['Styles'], 'How it plays');
        await visit(phone, 'settings', ['Settings'], 'Your journey');
        await visit(phone, 'reason', ['My reason'], 'Show in browsers');
        await visit(phone, 'quit-date', ['Cancel', 'Quit date'], 'Save');
        await visit(phone, 'about', ['Cancel', 'Privacy and credits'], 'Credits');
    });

    test.each(['stoic', 'memes', 'ick'])('the %s player is accessible and fits a small phone', async style => {
        const phone = await openPhone({
            pro: true,
            settings: { appearance },
            records: [aStyle('panic', { style }), aReason()],
        });
        await phone.page.emulateMediaFeatures([{ name: 'prefers-reduced-motion', value: 'reduce' }]);
        await visit(phone, `player-${style}`, ['Panic'], /^You can choose in/);
        await phone.pass(30_000);
        await visit(phone, `player-${style}-choice`, [], 'One more minute');
        await visit(phone, `player-${style}-done`, ["I'm good"], 'Done');
    });

    test('onboarding and the empty states are accessible and fit a small phone', async () => {
        const phone = await openPhone({ settings: { appearance, stage: 'onboarding' } });
        await visit(phone, 'onboarding-start', [], 'Your start');
        await visit(phone, 'onboarding-styles', ['Continue'], 'Your styles');
        await visit(phone, 'onboarding-protection', ['Continue'], 'Your protection');
        await phone.tap('Finish');
        await phone.seeGone('Your protection');
        await phone.restart();
        await visit(phone, 'home-new', [], 'Panic');
        await visit(phone, 'patterns-empty', ['Progress', 'Patterns'], 'Too early for patterns');
        await visit(phone, 'history-empty', ['History'], 'Nothing here yet');
        await visit(phone, 'styles-locked', ['Styles'], 'See plans');
    });
});
