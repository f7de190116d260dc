import { NEVER_EDITED } from './defaults';
import { edited } from './merge';
import type { Suggestion } from './types';

/** Makes or dismisses a suggestion, outranking what is `known` of it. */
export const markedSuggestion = (
    known: Suggestion | undefined,
    { id, deleted }: Pick<Suggestion, 'id' | 'deleted'>,
    now: number,
): Suggestion => edited(known ?? { type: 'suggestion', id, deleted, updatedAt: NEVER_EDITED }, { deleted }, now);
