export const coolingOff = {} as const;
