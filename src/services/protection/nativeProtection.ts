import { Platform } from 'react-native';
import type { LayerStatus } from '../../core/protection/layers';
import type { ProtectionService, WaitingInterruption } from '../../types/protection';
import NativeHandover from '../specs/NativeHandover';
import NativeProtection from '../specs/NativeProtection';

export const nativeProtection: ProtectionService = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getStatus: () => NativeProtection.getStatus() as Promise<LayerStatus>,
    setFilterEnabled: enabled => NativeProtection.setFilterEnabled(enabled),
    openSystemSettings: page => NativeProtection.openSystemSettings(page),
    openTestAddress: layer => NativeProtection.openTestAddress(layer),

    listApps: () => NativeProtection.listApps(),
    setPausedApps: ids => NativeProtection.setPausedApps(ids),
    presentAppPicker: () =>
        NativeProtection.presentAppPicker().then(
            () => true,
            (error: { code?: string }) => (error.code === 'permissionNeeded' ? false : Promise.reject(error)),
        ),

    takeInterruption: () => NativeProtection.takeInterruption() as Promise<WaitingInterruption | null>,
    beginPass: (id, domains) => NativeProtection.beginPass(id, domains),
    endPass: () => NativeProtection.endPass(),

    writeSnapshot: snapshot => NativeHandover.writeSnapshot(JSON.stringify(snapshot)),
    readQueue: () => NativeHandover.readQueue(),
    acknowledge: ids => NativeHandover.acknowledge(ids),
    clear: () => NativeHandover.clear(),

    subscribe: listener => {
        const subscription = NativeProtection.onChange(listener);
        return () => subscription.remove();
    },
};
