import type { AppThunk } from '../types';

export const startProtection: AppThunk<void> = () => {};
