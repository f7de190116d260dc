import type { Slot } from '../../src/core/records/vocabulary';
import { interruptionChannel, type View } from '../messaging/interruptionChannel';

/** Small on purpose: the background is asked at once, and wakes while the player's code loads. */
export const startInterruption = async (slot: Slot): Promise<void> => {
    // Chromium refuses to reload the page for as long as its history entry remembers the site that led here.
    history.replaceState(null, '', location.href);
    // A page that comes back from the back cache holds a play that has ended.
    window.addEventListener('pageshow', event => event.persisted && location.reload());
    const [view, { mountInterruption }] = await Promise.all([
        interruptionChannel.ask('open', slot).catch((): View => ({ kind: 'failed' })),
        import('./mountInterruption'),
    ]);
    mountInterruption(view);
};
