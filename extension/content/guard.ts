import { guardChannel } from '../messaging/guardChannel';

// Runs at the start of every top-level page, for the loads that no request rule sees.

/** If the background cannot answer, an ordinary site must not stay blank. */
const LONGEST_VEIL_MS = 3000;
/** A page that sends itself on within this time, untouched, is still arriving. */
const ARRIVAL_MS = 3000;

const veilUntilAllowed = async () => {
    // An animation hides the page without changing anything that its scripts or its security policy can see.
    const veil = document.documentElement.animate({ opacity: [0, 0] }, LONGEST_VEIL_MS);
    if (await guardChannel.ask('mayShow', location.href).catch(() => true)) {
        veil.cancel();
    }
};

// Chromium applies no rules yet to the tabs that it opens or restores as it starts.
const mayBeFromStartUp = () => {
    const [timing] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
    return (history.length <= 1 && !document.referrer) || timing?.type === 'back_forward';
};

// Only secure pages have service workers.
if (mayBeFromStartUp() || navigator.serviceWorker?.controller) {
    void veilUntilAllowed();
}
window.addEventListener('pageshow', event => event.persisted && veilUntilAllowed());

const startedAt = performance.now();
window.navigation?.addEventListener('navigate', ({ navigationType, destination, userInitiated }) => {
    const untouched = !userInitiated && !navigator.userActivation.isActive;
    const arriving = performance.now() - startedAt < ARRIVAL_MS;
    if (navigationType === 'replace' && !destination.sameDocument && untouched && arriving) {
        void guardChannel.ask('forwarding', destination.url);
    }
});
