import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATALOGUE } from '../../src/assets/content/catalogue';
import Player from '../../src/components/player/Player';
import SuggestButton from '../../src/components/player/SuggestButton';
import { MediaContext } from '../../src/context/MediaContext';
import { planPlay } from '../../src/core/player/plan';
import type { Outcome } from '../../src/core/records/vocabulary';
import { useSystemScheme } from '../../src/hooks/useSystemScheme';
import { browserMedia } from '../media/browserMedia';
import { interruptionChannel, type PlayView } from '../messaging/interruptionChannel';

interface TabPlayerProps {
    view: PlayView;
    onDone: (outcome: Outcome) => void;
}

// An item that is not noted only comes round again sooner.
const noteShown = (itemId: string) => interruptionChannel.ask('itemShown', itemId).catch(() => undefined);

const suggest = () => interruptionChannel.ask('suggest');

const TabPlayer: FC<TabPlayerProps> = ({ view: { tuning, rotation, reason, guessed }, onDone }) => {
    const { t } = useTranslation('interruption');
    const scheme = useSystemScheme();
    const [plan] = useState(() => planPlay(tuning, CATALOGUE, rotation, Math.random));
    return (
        <MediaContext value={browserMedia}>
            <View role="main" style={styles.page}>
                <Player
                    plan={plan}
                    tuning={tuning}
                    scheme={scheme}
                    reason={reason ?? undefined}
                    counted
                    extraAction={
                        guessed && <SuggestButton textOf={status => t(`suggest.${status}`)} onSuggest={suggest} />
                    }
                    onItemShown={noteShown}
                    onOutcome={outcome => interruptionChannel.ask('decide', outcome)}
                    onDone={onDone}
                />
            </View>
        </MediaContext>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1 },
});

export default TabPlayer;
