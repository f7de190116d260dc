import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../core/storage/keyValueStore';

export const storage: KeyValueStore = createAsyncStorage('ebbline');
