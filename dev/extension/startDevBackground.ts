import * as z from 'zod';
import { ACTIVE_PRO } from '../seed/activePro';
import type { AuthService } from '../../extension/account/auth';
import { browserStorage } from '../../extension/background/browserStorage';
import { startBackground } from '../../extension/background/startBackground';
import type { BackgroundState } from '../../extension/background/state';
import type { Engine } from '../../extension/blocking/engine';
import type { BlockRule } from '../../src/core/records/types';
import { openDocument } from '../../src/core/storage/document';
import { DEMO_SITE_DOMAIN } from '../demoSite';
import { AUTH_EMULATOR_URL, emulatorSettings } from '../emulators';
import { serveDevChannel } from './devChannel';

const DEMO_RULE: BlockRule = {
    type: 'rule',
    id: DEMO_SITE_DOMAIN,
    domain: DEMO_SITE_DOMAIN,
    kind: 'block',
    createdAt: 0,
    updatedAt: 0,
    deleted: false,
};

const emulatorAuth: AuthService = {
    signIn: async (options, customToken) => (await import('./emulatorSignIn')).emulatorSignIn(options, customToken),
    tokenUrl: `${AUTH_EMULATOR_URL}/securetoken.googleapis.com/v1/token`,
};

/** Once only, so that what a linked account says later stands. */
const seed = async ({ records, entitlement }: BackgroundState) => {
    const seeded = await openDocument(browserStorage, 'devSeeded', z.boolean(), false);
    if (!seeded.get()) {
        await records.transact(() => [{ record: DEMO_RULE, pending: false }]);
        await entitlement.update(() => ACTIVE_PRO);
        await seeded.update(() => true);
    }
};

export const startDevBackground = (engine: Engine): void => {
    const background = startBackground(engine, { firebase: emulatorSettings, auth: emulatorAuth });
    if (background) {
        serveDevChannel(background, background.state.then(seed));
    }
};
