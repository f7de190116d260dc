import { isPage } from '../files';
import { interruptionChannel, type View } from '../messaging/interruptionChannel';

// The script of the interruption and panic pages. It asks first, so the background works while the player's code runs.
const slot = isPage(location.href, 'panic') ? 'panic' : 'blocked';
const view = interruptionChannel.ask('open', slot).catch((): View => ({ kind: 'failed' }));

// Preloading these from the HTML would delay its first frame in Firefox.
document.fonts.forEach(font => font.load());
void import('./mountInterruption').then(async ({ mountInterruption }) => mountInterruption(await view));

// Chromium refuses to reload the page for as long as its history entry remembers the site that led here.
history.replaceState(null, '', location.href);

// A page that comes back from the back cache holds a play that has ended.
window.addEventListener('pageshow', event => event.persisted && location.reload());
