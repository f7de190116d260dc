import { network } from '../../../src/services/account/network';
import type { NetworkService } from '../../../src/types/account';
import { connection, whileSlow } from './conditions';

const realFetch = window.fetch.bind(window);

/** The real network, behind an airplane mode. The app's own files, and the controls' calls, still get through. */
export const connectPreviewNetwork = (): NetworkService => {
    window.fetch = async (input, init) => {
        if (init?.method === 'POST') {
            await whileSlow(connection);
            if (connection.get() === 'offline') {
                throw new TypeError('Network request failed');
            }
        }
        return realFetch(input, init);
    };
    return {
        onReconnect: listener => {
            network.onReconnect(listener);
            connection.subscribe(() => connection.get() === 'online' && listener());
        },
    };
};
