import type { AccountServices } from '../../../src/types/account';

export const previewAccountServices = (): AccountServices => ({});
