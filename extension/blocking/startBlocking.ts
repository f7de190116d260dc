import { openBuiltInList, type BuiltInList, type ListRules } from '../../src/core/matching/builtInList';
import { createMatcher } from '../../src/core/matching/matcher';
import { createInTurn } from '../../src/core/storage/inTurn';
import { ledgerChannel } from '../background/ledger';
import type { PolicyFeed } from '../background/policyFeed';
import { FILES } from '../files';
import { guardChannel } from '../messaging/guardChannel';
import { interruptionChannel } from '../messaging/interruptionChannel';
import type { Switchboard } from '../messaging/switchboard';
import type { AtGate, Engine } from './engine';
import { createGate } from './gate';
import { decide, leave, openInterruption, openPanic, proceed, suggest, type PassHook } from './interruptions';
import type { Scene } from './scene';
import { openTabMemory } from './tabMemory';

export const readBuiltInList = async (): Promise<BuiltInList> => {
    const read = (file: string) => fetch(chrome.runtime.getURL(file));
    const [index, rules] = await Promise.all([read(FILES.listIndex), read(FILES.listRules)]);
    return openBuiltInList(await index.arrayBuffer(), (await rules.json()) as ListRules);
};

export const startBlocking = (
    engine: Engine,
    policies: PolicyFeed,
    switchboard: Switchboard,
    beforePass: PassHook,
): void => {
    const ledger = switchboard.connect(ledgerChannel);
    const headings = new Map<number, string>();
    const opening = Promise.all([readBuiltInList(), openTabMemory()]);
    const inTurn = createInTurn();
    let latest: Scene | undefined;

    // In turn, so that events which arrive while the background wakes are handled in their order.
    const currentScene = () =>
        inTurn(async () => {
            const [builtIn, tabs] = await opening;
            const policy = await policies.current();
            if (latest?.policy !== policy) {
                latest = { engine, ledger, tabs, headings, policy, matcher: createMatcher(builtIn, policy) };
            }
            return latest;
        });
    const atGate: AtGate = async step => step(createGate(await currentScene()));

    const reviewOpenTabs = async () => {
        const scene = await currentScene();
        const remembered = scene.tabs.ids();
        const open = await chrome.tabs.query({});
        const gate = createGate(scene);
        remembered.filter(tabId => !open.some(tab => tab.id === tabId)).forEach(gate.close);
        if (scene.policy.pro) {
            open.forEach(({ id, url, discarded }) => id !== undefined && url && !discarded && gate.review(id, url));
        }
    };

    engine.watch(atGate);
    chrome.webNavigation.onCommitted.addListener(
        ({ frameId, tabId, url }) => frameId === 0 && atGate(gate => gate.arrive(tabId, url)),
    );
    chrome.tabs.onRemoved.addListener(tabId => atGate(gate => gate.close(tabId)));
    policies.subscribe(reviewOpenTabs);
    void reviewOpenTabs();

    switchboard.serve(interruptionChannel, {
        open: async (slot, tabId, isPrivate) =>
            (slot === 'panic' ? openPanic : openInterruption)(await currentScene(), tabId, isPrivate),
        itemShown: itemId => ledger('itemShown', itemId),
        decide: async (outcome, tabId) => decide(await currentScene(), tabId, outcome),
        proceed: async (_, tabId) => proceed(await currentScene(), tabId, beforePass),
        suggest: async (_, tabId) => suggest(await currentScene(), tabId),
        leave: (_, tabId) => leave(tabId),
    });
    switchboard.serve(
        guardChannel,
        {
            mayShow: (url, tabId) => atGate(gate => gate.review(tabId, url)),
            forwarding: (url, tabId) => atGate(gate => gate.forward(tabId, url)),
        },
        { fromSites: true },
    );
};
