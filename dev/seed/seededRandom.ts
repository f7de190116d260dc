const MODULUS = 2 ** 31 - 1;

/** Lehmer's generator: the same numbers between 0 and 1 for the same positive seed. */
export const seededRandom = (seed: number): (() => number) => {
    let state = seed;
    return () => (state = (state * 48271) % MODULUS) / MODULUS;
};
