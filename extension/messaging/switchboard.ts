import { isOwnUrl } from '../files';
import { askThrough, type Ask, type Channel, type Envelope, type Messages, type Reply } from './channel';
import { answerRelayed, relayToMain } from './relay';

/** The tab id of a caller that is not in a tab of this background: the popup, a relay or the background itself. */
const NO_TAB = -1;

type Handlers<Api extends Messages<Api>> = {
    [Name in keyof Api]: (
        input: Parameters<Api[Name]>[0],
        tabId: number,
        isPrivate: boolean,
    ) => ReturnType<Api[Name]> | Promise<ReturnType<Api[Name]>>;
};

export interface Switchboard {
    /** Call on the background's first tick. Only the extension's own pages are heard, unless `fromSites` is set. */
    serve<Api extends Messages<Api>>(
        channel: Channel<Api>,
        handlers: NoInfer<Handlers<Api>>,
        options?: { fromSites: boolean },
    ): void;
    /** Asks from inside a background, whichever of the two serves the channel. */
    connect<Api extends Messages<Api>>(channel: Channel<Api>): Ask<Api>;
}

interface Line {
    handlers: Record<string, (input: unknown, tabId: number, isPrivate: boolean) => unknown>;
    fromSites?: boolean;
}

export const createSwitchboard = (isMain: boolean): Switchboard => {
    const lines = new Map<string, Line>();

    const dispatch = async (envelope: Envelope, tabId = NO_TAB, isPrivate = false): Promise<Reply> => {
        const handler = lines.get(envelope.channel)?.handlers[envelope.message];
        try {
            if (handler) {
                return { value: await handler(envelope.input, tabId, isPrivate) };
            }
            return isMain ? { error: `Nothing serves "${envelope.message}".` } : await relayToMain(envelope);
        } catch (error) {
            return { error: error instanceof Error ? error.message : String(error) };
        }
    };

    chrome.runtime.onMessage.addListener((envelope: Envelope, sender, respond: (reply: Reply) => void) => {
        if (sender.frameId || !(isOwnUrl(sender.url ?? '') || lines.get(envelope.channel)?.fromSites)) {
            respond({ error: 'Only a top-level page of the extension may ask.' });
            return false;
        }
        void dispatch(envelope, sender.tab?.id, sender.tab?.incognito).then(respond);
        return true;
    });
    if (isMain) {
        answerRelayed(dispatch);
    }

    return {
        serve: (channel, handlers, options) => {
            lines.set(channel.name, { handlers: handlers as Line['handlers'], ...options });
        },
        connect: channel => askThrough(channel.name, dispatch),
    };
};
