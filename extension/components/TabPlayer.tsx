import { useState, type FC } from 'react';
import { CATALOGUE } from '../../src/assets/content/catalogue';
import Player from '../../src/components/player/Player';
import { MediaContext } from '../../src/context/MediaContext';
import { planPlay } from '../../src/core/player/plan';
import type { Outcome } from '../../src/core/records/vocabulary';
import { browserMedia } from '../media/browserMedia';
import { interruptionChannel, type PlayView } from '../messaging/interruptionChannel';
import SuggestButton from './SuggestButton';

interface TabPlayerProps {
    view: PlayView;
    onDone: (outcome: Outcome) => void;
}

// An item that is not noted only comes round again sooner.
const noteShown = (itemId: string) => interruptionChannel.ask('itemShown', itemId).catch(() => undefined);

const TabPlayer: FC<TabPlayerProps> = ({ view: { tuning, rotation, reason, guessed }, onDone }) => {
    const [plan] = useState(() => planPlay(tuning, CATALOGUE, rotation, Math.random));
    return (
        <MediaContext value={browserMedia}>
            <Player
                plan={plan}
                tuning={tuning}
                reason={reason ?? undefined}
                counted
                extraAction={guessed ? <SuggestButton /> : undefined}
                onItemShown={noteShown}
                onOutcome={outcome => interruptionChannel.ask('decide', outcome)}
                onDone={onDone}
            />
        </MediaContext>
    );
};

export default TabPlayer;
