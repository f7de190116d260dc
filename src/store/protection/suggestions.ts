import { edited } from '../../core/records/merge';
import type { Suggestion } from '../../core/records/types';
import type { AppThunk } from '../types';

const mark =
    (id: string, deleted: boolean): AppThunk =>
    (_dispatch, _getState, { records }) => {
        const known = records.get('suggestion', id) ?? { type: 'suggestion', id, deleted, updatedAt: 0 };
        return records.save([edited<Suggestion>(known, { deleted }, Date.now())]);
    };

export const suggestAllowing = (domain: string) => mark(domain, false);
export const dismissSuggestion = (domain: string) => mark(domain, true);
