import type { Root } from 'react-dom/client';
import { interruption } from '../../src/constants/copy/interruption';
import { player } from '../../src/constants/copy/player';
import type { Outcome } from '../../src/core/records/vocabulary';
import TabPlayer from '../components/TabPlayer';
import { FILES } from '../files';
import { interruptionChannel, type PlainView, type PlayView, type View } from '../messaging/interruptionChannel';
import type * as MessageModule from './message';
import { mountPage } from './mountPage';

let currentRoot: Root | undefined;
let navigationUrl: string | undefined;

const showFailure = (): Promise<void> => showView({ kind: 'failed' });
const requestPass = (): Promise<void> => interruptionChannel.ask('proceed').then(showView, showFailure);
const closeTab = (): Promise<void> => interruptionChannel.ask('leave').catch(showFailure);

/** Ignores a repeated `url`, so that a double tap loads the site once. */
const navigateToSite = (url: string): void => {
    if (url !== navigationUrl) {
        navigationUrl = url;
        currentRoot?.unmount();
        location.replace(url);
    }
};

const showPlayer = (view: PlayView): void => {
    const handleDone = (outcome: Outcome) => (outcome === 'bypassed' && view.hasSite ? requestPass() : closeTab());
    currentRoot = mountPage(<TabPlayer view={view} onDone={handleDone} />, { interruption, player });
};

/** Messages are a separate bundle, because Restyle prevents tree shaking of react-native-web. */
const showMessage = async (view: PlainView): Promise<void> => {
    const moduleUrl = chrome.runtime.getURL(FILES.messageModule);
    const { mountMessage }: typeof MessageModule = await import(/* @vite-ignore */ moduleUrl);
    currentRoot?.unmount();
    currentRoot = mountMessage({ view, onProceed: requestPass, onLeave: closeTab });
};

export const showView = async (view: View): Promise<void> => {
    switch (view.kind) {
        case 'play':
            return showPlayer(view);
        case 'continue':
            return navigateToSite(view.url);
        case 'openInApp':
            await showMessage(view);
            return location.assign(view.link);
        default:
            return showMessage(view);
    }
};
