import type { ProtectionService } from '../../../src/types/protection';

export const previewProtection: ProtectionService = {
    takeInterruption: async () => null,
    beginPass: async () => {},
    endPass: async () => {},
    subscribe: () => () => {},
};
