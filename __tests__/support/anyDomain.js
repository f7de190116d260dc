import fc from 'fast-check';

export const SEEDED = { seed: 7, numRuns: 200 };

// Few letters, so that generated names often are each other's parents and near misses.
const label = fc.stringMatching(/^[ab](-?[ab1]){0,2}$/);

export const anyDomain = fc.array(label, { minLength: 1, maxLength: 3 }).map(labels => `${labels.join('.')}.example`);
