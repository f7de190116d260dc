import type { AccountServices } from '../../src/types/account';

export const debugAccountServices = (): AccountServices => ({});
