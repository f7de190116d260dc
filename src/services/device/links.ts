import { Linking } from 'react-native';
import type { LinkService } from '../../types/device';

export const links: LinkService = {
    initial: () => Linking.getInitialURL(),
    subscribe: listener => {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
    },
    open: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
};
