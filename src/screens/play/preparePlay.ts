import { CATALOGUE } from '../../assets/content/catalogue';
import { styleInEffect } from '../../core/entitlement';
import type { BegunPlay } from '../../core/player/begunPlay';
import { planPlay } from '../../core/player/plan';
import type { Tuning } from '../../core/records/types';
import { selectMatcher } from '../../store/protection/matcher';
import { selectChosenStyle, selectEntitlement, selectPreferences } from '../../store/selectors';
import type { AppThunk } from '../../store/types';
import type { PlayRequest } from '../../types/play';

interface PreparedPlay {
    tuning: Tuning;
    plan: ReturnType<typeof planPlay>;
    /** Null for a preview, which records nothing. */
    begun: BegunPlay | null;
}

const LAYER_SOURCES = { site: 'browser_ext', app: 'filter_layer' } as const;

/** Decides what will play and how it will be recorded. It changes nothing. */
export const preparePlay =
    (request: PlayRequest): AppThunk<PreparedPlay> =>
    (_dispatch, getState, { services, device }) => {
        const state = getState();
        const planFor = (tuning: Tuning) => planPlay(tuning, CATALOGUE, state.plays.rotation, Math.random);
        if (request.kind === 'preview') {
            const tuning = selectChosenStyle(state, request.slot);
            return { tuning, plan: planFor(tuning), begun: null };
        }

        const startedAt = Date.now();
        const chosen = selectChosenStyle(state, request.kind === 'panic' ? 'panic' : 'blocked');
        const tuning = styleInEffect(chosen, selectEntitlement(state), startedAt);
        const plan = planFor(tuning);
        const namesSite = request.kind === 'site' && selectPreferences(state).recordSiteNames;
        const begun = {
            id: services.device.newId(),
            source: request.kind === 'panic' ? request.source : LAYER_SOURCES[request.kind],
            triggerDomain: namesSite ? selectMatcher(state).matchUrl(request.url).domain : null,
            style: plan.style,
            startedAt,
            deviceId: device.id,
        };
        return { tuning, plan, begun };
    };
