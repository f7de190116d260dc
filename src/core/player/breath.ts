import { SECOND } from '../days/units';

const IN = 4 * SECOND;
const OUT = 6 * SECOND;

interface Breath {
    phase: 'in' | 'out';
    /** From 0, empty, to 1, full. */
    fullness: number;
}

const ease = (share: number): number => (1 - Math.cos(share * Math.PI)) / 2;

/** Six breaths a minute, each longer out than in. */
export const breathAt = (elapsed: number): Breath => {
    const moment = elapsed % (IN + OUT);
    return moment < IN
        ? { phase: 'in', fullness: ease(moment / IN) }
        : { phase: 'out', fullness: 1 - ease((moment - IN) / OUT) };
};
