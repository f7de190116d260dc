import type { AppThunk } from '../types';

export const startAccount: AppThunk<void> = () => {};
