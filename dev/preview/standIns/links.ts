import type { LinkService } from '../../../src/types/device';
import { createKnob } from '../knob';

const launchLink = new URLSearchParams(window.location.search).get('link');
// A phone hands over the link that started the app only once.
window.history.replaceState(null, '', window.location.pathname);

const listeners = new Set<(url: string) => void>();

/** The last thing that the app asked the system to open. */
export const lastOpened = createKnob<string | null>('lastOpened', null);

export const sendLink = (url: string): void => listeners.forEach(listener => listener(url));

export const restartWithLink = (url: string): void => {
    window.location.search = new URLSearchParams({ link: url }).toString();
};

export const previewLinks: LinkService = {
    initial: async () => launchLink,
    subscribe: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
    open: async url => lastOpened.set(url),
    openAppSettings: async () => lastOpened.set('the app’s system settings'),
};
