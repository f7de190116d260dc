import { useEffect, useRef, useState, type FC } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Player from '../../components/player/Player';
import { MediaContext } from '../../context/MediaContext';
import { useServices } from '../../context/ServicesContext';
import type { Outcome } from '../../core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { beginPlay, endPlay, noteItemShown } from '../../store/plays';
import { selectReason, selectUrgesResisted } from '../../store/selectors';
import { useAppTheme } from '../../theme';
import NotAdultSiteAction from '../protection/NotAdultSiteAction';
import { preparePlay } from './preparePlay';
import { useReturnTo } from './useReturnTo';

const PlayerScreen: FC<ScreenProps<'Player'>> = ({ navigation, route: { params: request } }) => {
    const { media } = useServices();
    const { scheme } = useAppTheme();
    const dispatch = useAppDispatch();
    const save = useSave();
    const returnTo = useReturnTo();
    const insets = useSafeAreaInsets();
    const reason = useAppSelector(selectReason);
    const resistedTotal = useAppSelector(selectUrgesResisted);
    const [{ tuning, plan, begun }] = useState(() => dispatch(preparePlay(request)));
    // What to record if the screen goes away first: by Back, a newer interruption or a failed save.
    const unsaved = useRef<Outcome | null>('abandoned');

    useEffect(() => {
        if (!begun) {
            return undefined;
        }
        void dispatch(beginPlay(begun));
        return () => {
            if (unsaved.current) {
                void save(endPlay(begun, unsaved.current, Date.now()));
            }
        };
    }, [begun, dispatch, save]);

    const record = async (outcome: Outcome) => {
        if (begun) {
            unsaved.current = outcome;
            await dispatch(endPlay(begun, outcome, Date.now()));
            unsaved.current = null;
        }
    };

    const leave = (outcome: Outcome) => {
        if (!navigation.isFocused()) {
            return;
        }
        if (outcome === 'bypassed' && request.kind === 'site') {
            navigation.replace('Browser', { url: request.url, interruptionId: request.interruptionId });
            return;
        }
        navigation.goBack();
        if (outcome === 'bypassed' && request.kind === 'app') {
            returnTo(request.interruptionId);
        }
    };

    return (
        <MediaContext value={media}>
            <Player
                plan={plan}
                tuning={tuning}
                scheme={scheme}
                reason={reason}
                insets={insets}
                preview={!begun}
                counted={begun !== null}
                resistedTotal={resistedTotal}
                extraAction={request.kind === 'site' ? <NotAdultSiteAction url={request.url} /> : undefined}
                onItemShown={itemId => dispatch(noteItemShown(itemId))}
                onOutcome={record}
                onDone={leave}
            />
        </MediaContext>
    );
};

export default PlayerScreen;
