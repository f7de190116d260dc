import { isPage } from '../files';
import { interruptionChannel, type View } from '../messaging/interruptionChannel';

const slot = isPage(location.href, 'panic') ? 'panic' : 'blocked';

export const initialView = interruptionChannel.ask('open', slot).catch((): View => ({ kind: 'failed' }));

// Preloading these from the HTML would delay its first frame in Firefox.
document.fonts.forEach(font => font.load());

// Chromium rejects a reload while the history entry still has the blocked navigation's initiator.
history.replaceState(null, '', location.href);

// A page restored from the back/forward cache would show an interruption that has already ended.
window.addEventListener('pageshow', event => event.persisted && location.reload());
