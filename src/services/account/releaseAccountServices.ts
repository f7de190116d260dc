import type { AccountServices } from '../../types/account';

export const releaseAccountServices = (): AccountServices => ({});
