import { useColorScheme } from 'react-native';
import type { Scheme } from '../theme/tokens';

export const useSystemScheme = (): Scheme => (useColorScheme() === 'light' ? 'light' : 'dark');
