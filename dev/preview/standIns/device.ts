import { version } from '../../../package.json';
import type { DeviceService } from '../../../src/types/device';
import { createKnob } from '../knob';

const deviceId = createKnob('deviceId', crypto.randomUUID().slice(-12));

export const previewDevice: DeviceService = {
    appVersion: version,
    newId: () => crypto.randomUUID(),
    identify: async () => {
        deviceId.set(deviceId.get());
        return { id: deviceId.get(), label: 'Preview phone' };
    },
};
