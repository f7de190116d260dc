export const interruption = {} as const;
