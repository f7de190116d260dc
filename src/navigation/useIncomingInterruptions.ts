import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { readAppLink } from '../core/appLinks';
import { SECOND } from '../core/days/units';
import { useOnForeground } from '../hooks/useOnForeground';
import type { AppRoutes } from './routes';

const PASSING_SCREENS = ['Player', 'Browser', 'Unlock'] as const;
const SAME_PANIC_WITHIN = 2 * SECOND;

/** Opens the player for a widget tap or for something that a protection layer stopped. */
export const useIncomingInterruptions = (): void => {
    const { device, links, protection } = useServices();
    const navigation = useNavigation();
    // At launch, only the widget's player can be lying over this screen.
    const lastPanicAt = useRef(navigation.isFocused() ? -Infinity : performance.now());

    // An earlier player or site is dropped rather than covered, so Back can never reveal it.
    const show = <Name extends (typeof PASSING_SCREENS)[number]>(name: Name, params: AppRoutes[Name]) =>
        navigation.dispatch(state => {
            const kept = state.routes.filter(route => !PASSING_SCREENS.some(passing => passing === route.name));
            const routes = [...kept, { key: device.newId(), name, params }];
            return CommonActions.reset({ ...state, index: kept.length, routes });
        });

    const takeWaiting = async () => {
        const waiting = await protection.takeInterruption();
        switch (waiting?.kind) {
            case 'site':
                return show('Player', { kind: 'site', url: waiting.url, interruptionId: waiting.id });
            case 'app':
                return show('Player', { kind: 'app', interruptionId: waiting.id });
            case 'pass':
                return show('Browser', { url: waiting.url, interruptionId: waiting.id });
            case 'unlock':
                return show('Unlock', { interruptionId: waiting.id });
        }
    };

    const check = useEffectEvent(takeWaiting);
    const follow = useEffectEvent((url: string) => {
        const link = readAppLink(url);
        if (link?.kind === 'panic') {
            // A double tap on the widget sends its link twice.
            if (performance.now() - lastPanicAt.current >= SAME_PANIC_WITHIN) {
                lastPanicAt.current = performance.now();
                show('Player', link);
            }
        } else if (link) {
            void takeWaiting();
        }
    });

    useOnForeground(takeWaiting);
    useEffect(() => links.subscribe(url => follow(url)), [links]);
    useEffect(() => {
        void check();
        return protection.subscribe(() => check());
    }, [protection]);
};
