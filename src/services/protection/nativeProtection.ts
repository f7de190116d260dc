import type { ProtectionService, WaitingInterruption } from '../../types/protection';
import NativeProtection from '../specs/NativeProtection';

export const nativeProtection: ProtectionService = {
    takeInterruption: () => NativeProtection.takeInterruption() as Promise<WaitingInterruption | null>,
    beginPass: (id, domains) => NativeProtection.beginPass(id, domains),
    endPass: () => NativeProtection.endPass(),
    subscribe: listener => {
        const subscription = NativeProtection.onChange(listener);
        return () => subscription.remove();
    },
};
