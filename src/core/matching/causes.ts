import type { BuiltInCause } from './builtInList';

/** A harmless address that every layer blocks, whatever the rules say, so that people can test their protection. */
export const TEST_HOST = 'check.ebbline.example';

/** What decided a verdict. `none` means that no rule spoke of the host. */
export type Cause = 'test' | 'user-allow' | 'user-block' | BuiltInCause | 'none';

const BLOCKING: ReadonlySet<Cause> = new Set(['test', 'user-block', 'listed', 'adult-tld', 'mirror', 'name']);

export const blocks = (cause: Cause): boolean => BLOCKING.has(cause);

/** The host was blocked for how its name reads, so the interruption offers "Not an adult site?". */
export const isGuessFromName = (cause: Cause): boolean => cause === 'mirror' || cause === 'name';
