import type { KeyValueStore } from '../../../src/core/storage/keyValueStore';
import { storage } from '../../../src/services/device/storage';
import { createKnob } from '../knob';

export const diskSpace = createKnob<'free' | 'full'>('diskSpace', 'free');

/** The real storage, on a disk that can be made to fill up. */
export const previewStorage: KeyValueStore = {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    removeMany: keys => storage.removeMany(keys),
    setMany: entries =>
        diskSpace.get() === 'full' ? Promise.reject(new Error('Disk full')) : storage.setMany(entries),
};
