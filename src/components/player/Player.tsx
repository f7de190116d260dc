import { useCallback, useEffect, useEffectEvent, useState, type FC, type ReactNode } from 'react';
import { StyleSheet, View, type Insets } from 'react-native';
import { SOUNDS } from '../../assets/content/sounds';
import { progressOf, sceneOf, secondsLocked } from '../../core/player/machine';
import type { PlayPlan } from '../../core/player/plan';
import type { Tuning } from '../../core/records/types';
import type { Outcome } from '../../core/records/vocabulary';
import { useMedia } from '../../context/MediaContext';
import { CONTENT_WIDTH, palettes, TOUCH_TARGET, type Scheme } from '../../theme/tokens';
import Backdrop from './Backdrop';
import Breathing from './Breathing';
import Choices from './Choices';
import Confirmation from './Confirmation';
import Ending from './Ending';
import ItemView from './ItemView';
import { PaletteContext } from './PaletteContext';
import PlayerBar from './PlayerBar';
import type { OwnWords } from './ReasonCard';
import Stage from './Stage';
import Unsaved from './Unsaved';
import { LOOKS } from './looks';
import { usePlay } from './usePlay';
import { useSavedOutcome } from './useSavedOutcome';

interface PlayerProps {
    /** The plan and the timings are read once. A new play needs a new `key`. */
    plan: PlayPlan;
    tuning: Tuning;
    scheme: Scheme;
    reason?: OwnWords;
    preview?: boolean;
    /** Whether "I'm good" adds to the user's stats, which the confirmation says. */
    counted: boolean;
    /** Urges resisted, this one included, once it is saved. */
    resistedTotal?: number;
    insets?: Insets;
    /** A small control of the host's, under the two buttons. */
    extraAction?: ReactNode;
    onItemShown?: (itemId: string) => void;
    /** Saves the play's one outcome. It is called again only if it rejects and the user retries. */
    onOutcome: (outcome: Outcome) => Promise<unknown>;
    /** The player has nothing more to show: leave it, or open the site. */
    onDone: (outcome: Outcome) => void;
}

const Player: FC<PlayerProps> = ({
    plan,
    tuning,
    scheme,
    reason,
    preview = false,
    counted,
    resistedTotal,
    insets = {},
    extraAction,
    onItemShown,
    onOutcome,
    onDone,
}) => {
    const { Sound, WakeLock } = useMedia();
    const [play, dispatch] = usePlay(plan, tuning);
    const [muted, setMuted] = useState(false);
    const { outcome } = play;
    const { status, retry } = useSavedOutcome(outcome, onOutcome, saved => saved !== 'resisted' && onDone(saved));

    const { style, items } = play.plan;
    const look = LOOKS[style][scheme];
    const scene = sceneOf(play);
    const ended = scene.kind === 'choice';
    const live = play.clock !== null && outcome === null;
    const { top = 0, bottom = 0, left = 0, right = 0 } = insets;

    const shownId = scene.kind === 'item' && live ? scene.item.id : null;
    const reportShown = useEffectEvent((itemId: string) => onItemShown?.(itemId));
    useEffect(() => {
        if (shownId !== null) {
            reportShown(shownId);
        }
    }, [shownId]);

    const choose = (chosen: Outcome) => dispatch({ type: 'chose', outcome: chosen });
    const skipItem = useCallback((itemId: string) => dispatch({ type: 'mediaFailed', itemId }), [dispatch]);

    const drawContent = (): ReactNode => {
        if (outcome !== null && (status === 'failed' || status === 'retrying')) {
            return <Unsaved retrying={status === 'retrying'} onRetry={retry} onSkip={() => onDone(outcome)} />;
        }
        if (outcome === 'resisted' && status === 'saved') {
            return (
                <Confirmation counted={counted} total={resistedTotal} reason={reason} onDone={() => onDone(outcome)} />
            );
        }
        return (
            <>
                <PlayerBar
                    accent={look.accent}
                    steps={Math.max(1, items.length)}
                    progress={progressOf(play)}
                    preview={preview}
                    muted={muted}
                    onToggleSound={tuning.soundOn && !ended ? () => setMuted(!muted) : undefined}
                    onClose={() => choose('abandoned')}
                />
                <View aria-live={scene.kind === 'breathing' ? 'off' : 'polite'} style={styles.scene}>
                    {/* The key starts each scene scrolled to its top. */}
                    <Stage key={scene.kind === 'item' ? scene.item.id : scene.kind}>
                        {scene.kind === 'item' && (
                            <ItemView
                                item={scene.item}
                                look={look}
                                live={live}
                                takenHeight={top + bottom + (extraAction ? TOUCH_TARGET : 0)}
                                onFail={skipItem}
                            />
                        )}
                        {scene.kind === 'breathing' && (
                            <Breathing elapsed={scene.elapsed} secondsLeft={scene.secondsLeft} />
                        )}
                        {ended && <Ending reason={reason} onOneMoreMinute={() => dispatch({ type: 'minuteAdded' })} />}
                    </Stage>
                </View>
                <Choices
                    secondsLocked={secondsLocked(play)}
                    wholeScreen={ended}
                    decided={outcome !== null}
                    extraAction={extraAction}
                    onChoose={choose}
                />
                {tuning.soundOn && (
                    <Sound asset={SOUNDS[scene.kind === 'item' ? style : 'stoic']} playing={live && !muted} />
                )}
            </>
        );
    };

    return (
        <View
            style={[
                styles.screen,
                {
                    backgroundColor: look.ground,
                    paddingTop: top,
                    paddingBottom: bottom,
                    paddingLeft: left,
                    paddingRight: right,
                },
            ]}
            testID={`player-${style}`}>
            {scene.kind === 'item' && status === 'pending' && <Backdrop contentStyle={style} look={look} />}
            <PaletteContext value={palettes[scheme]}>
                <View style={styles.column}>{drawContent()}</View>
            </PaletteContext>
            {live && !ended && <WakeLock />}
        </View>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    scene: { flexGrow: 1, flexShrink: 1 },
    column: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, maxHeight: 960 },
});

export default Player;
