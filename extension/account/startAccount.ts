import { createMatcher } from '../../src/core/matching/matcher';
import type { Background, Services } from '../background/background';
import { readBuiltInList } from '../blocking/startBlocking';
import { accountChannel } from '../messaging/accountChannel';
import { onSiteAccessChange } from './access';
import { openAppConnection } from './appConnection';
import { offerFor, saveBlockRule } from './blockSite';
import { NO_ACCOUNTS, type Connection } from './connection';
import { expectReload, openFirstRun, resumeFirstRun } from './firstRunTab';
import { identifyProduct } from './product';
import { usageChannel } from './reportUse';
import { openServerConnection } from './serverConnection';
import { statusOf } from './status';
import { SYNC_ALARM } from './syncAlarm';

const openConnection = async (background: Background, { firebase, auth }: Services): Promise<Connection> => {
    const state = await background.state;
    const { product, label } = await identifyProduct(background.browser);
    if (product === 'mobileSafari') {
        return openAppConnection(state);
    }
    return firebase ? openServerConnection({ state, firebase, auth, label }) : NO_ACCOUNTS;
};

/** `onStartup` misses an extension that is reloaded or switched on again. All three empty the session's storage. */
const isFirstWaking = async (): Promise<boolean> => {
    const { woken } = await chrome.storage.session.get('woken');
    if (!woken) {
        await chrome.storage.session.set({ woken: true });
    }
    return !woken;
};

export const startAccount = (background: Background, services: Services): void => {
    const { state, switchboard, enforced } = background;
    const connection = openConnection(background, services);
    const sync = async () => (await connection).sync();

    const siteOffer = async (url: string) => {
        const [builtIn, policy] = await Promise.all([readBuiltInList(), enforced()]);
        return offerFor(createMatcher(builtIn, policy).matchUrl(url), policy);
    };

    chrome.runtime.onInstalled.addListener(({ reason }) => reason === 'install' && openFirstRun());
    chrome.alarms.onAlarm.addListener(({ name }) => name === SYNC_ALARM && sync());
    onSiteAccessChange(sync);
    background.beforePass(async pass => (await connection).beforePass?.(pass) ?? { openInApp: false });
    void connection.then(async () => (await isFirstWaking()) && Promise.all([resumeFirstRun(), sync()]));

    switchboard.serve(usageChannel, { used: async () => (await connection).used() });
    switchboard.serve(accountChannel, {
        sync,
        siteOffer,
        expectReload,
        status: async () => {
            const [{ standing }, { product }] = await Promise.all([connection, identifyProduct(background.browser)]);
            return { ...statusOf(await state, await enforced(), standing(), Date.now()), product };
        },
        link: async request => (await connection).link?.(request) ?? 'failed',
        unlink: async () => (await connection).unlink?.(),
        blockSite: async ({ url, domain }) => {
            const offer = await siteOffer(url);
            if (offer.kind === 'blockable' && [offer.site, offer.subdomain].includes(domain)) {
                await saveBlockRule((await state).records, domain, Date.now());
            }
            return siteOffer(url);
        },
    });
};
