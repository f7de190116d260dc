import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../../types/account';

// The library's reachability probe would contact a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkService = {
    onReconnect: listener => {
        let wasConnected: boolean | null = true;
        NetInfo.addEventListener(({ isConnected }) => {
            if (isConnected && !wasConnected) {
                listener();
            }
            wasConnected = isConnected;
        });
    },
};
