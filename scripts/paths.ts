import path from 'node:path';

export const fromRoot = (...segments: string[]): string => path.resolve(__dirname, '..', ...segments);
