import { reportUse } from '../account/reportUse';
import { startAccount } from '../account/startAccount';
import type { Engine } from '../blocking/engine';
import type { PassHook } from '../blocking/interruptions';
import { startBlocking } from '../blocking/startBlocking';
import { createSwitchboard } from '../messaging/switchboard';
import type { Background, Services } from './background';
import { serveLedger } from './ledger';
import { followPolicy, publishPolicy } from './policyFeed';
import { openState } from './state';

const continueInTab: PassHook = async () => ({ openInApp: false });

/**
 * Wires everything on the first tick, because a browser wakes a background only for listeners added then.
 * Chrome's private-window background only blocks, and gives null.
 */
export const startBackground = (engine: Engine, services: Services): Background | null => {
    const isMain = !chrome.extension.inIncognitoContext;
    const switchboard = createSwitchboard(isMain);
    reportUse(switchboard);
    if (!isMain) {
        startBlocking(engine, followPolicy(switchboard), switchboard, continueInTab);
        return null;
    }

    let passHook = continueInTab;
    const state = openState();
    const policies = publishPolicy(state, engine, switchboard);
    serveLedger(state, switchboard);
    startBlocking(engine, policies, switchboard, pass => passHook(pass));

    const background: Background = {
        browser: engine.browser,
        state,
        switchboard,
        enforced: policies.refresh,
        beforePass: hook => {
            passHook = hook;
        },
    };
    startAccount(background, services);
    return background;
};
