import { SECOND } from '../../../src/core/days/units';
import { TEST_LOGIN } from '../../testLogin';
import { createKnob, type Knob } from '../knob';

export const CONNECTIONS = ['online', 'slow', 'offline'] as const;
export const STORE_ANSWERS = ['accepts', 'refuses', 'cancels', 'slow', 'unreachable'] as const;
export const PROVIDER_ANSWERS = ['accepts', 'refuses', 'cancels'] as const;

export const connection = createKnob<(typeof CONNECTIONS)[number]>('connection', 'online');
export const storeAnswer = createKnob<(typeof STORE_ANSWERS)[number]>('storeAnswer', 'accepts');
export const providerAnswer = createKnob<(typeof PROVIDER_ANSWERS)[number]>('providerAnswer', 'accepts');
export const providerEmail = createKnob('providerEmail', TEST_LOGIN.email);
/** `none` is a release build with no Firebase settings and no billing. */
export const setup = createKnob<'emulators' | 'none'>('accountSetup', 'emulators');

const SLOW_REPLY = 20 * SECOND;

/** Holds a call back while a knob says `slow`. Turning the knob lets it through at once. */
export const whileSlow = (knob: Pick<Knob<string>, 'get' | 'subscribe'>): Promise<void> =>
    new Promise(resolve => {
        const release = () => {
            unsubscribe();
            resolve();
        };
        const unsubscribe = knob.subscribe(release);
        return knob.get() === 'slow' ? setTimeout(release, SLOW_REPLY) : release();
    });
