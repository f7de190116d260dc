import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { readAppLink } from '../core/appLinks';
import { useOnForeground } from '../hooks/useOnForeground';
import type { AppRoutes } from './routes';

const PASSING_SCREENS = ['Player', 'Browser', 'Unlock'] as const;

/** Opens the player for a widget tap or for something that a protection layer stopped. */
export const useIncomingInterruptions = (): void => {
    const { device, links, protection } = useServices();
    const navigation = useNavigation();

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
            show('Player', link);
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
