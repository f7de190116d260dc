import { markedSuggestion } from '../../core/records/suggestion';
import type { AppThunk } from '../types';

const mark =
    (id: string, deleted: boolean): AppThunk =>
    (_dispatch, _getState, { records }) =>
        records.save([markedSuggestion(records.get('suggestion', id), { id, deleted }, Date.now())]);

export const suggestAllowing = (domain: string) => mark(domain, false);
export const dismissSuggestion = (domain: string) => mark(domain, true);
