import { getModel, getUniqueId, getVersion } from 'react-native-device-info';
import { createHash, randomBytes } from 'react-native-quick-crypto';
import { v4 as uuid } from 'uuid';
import type { DeviceService } from '../../types/device';

export const deviceInfo: DeviceService = {
    appVersion: getVersion(),
    newId: () => uuid({ random: randomBytes(16) }),
    identify: async () => ({
        // The id syncs with each event, so the system's own identifier stays on the phone.
        id: createHash('sha256')
            .update(await getUniqueId())
            .digest('hex')
            .slice(0, 16),
        // The model, since a device's name often holds its owner's.
        label: getModel(),
    }),
};
