export const styles = {} as const;
