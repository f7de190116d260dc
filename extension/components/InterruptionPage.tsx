import { lazy, useEffect, useState, type FC } from 'react';
import { interruptionChannel, type View } from '../messaging/interruptionChannel';
import TabPlayer from './TabPlayer';

interface InterruptionPageProps {
    firstView: View;
}

// Its icons would slow the player's start.
const MessageView = lazy(() => import('./MessageView'));

const InterruptionPage: FC<InterruptionPageProps> = ({ firstView }) => {
    const [view, setView] = useState(firstView);
    const fail = () => setView({ kind: 'failed' });
    const proceed = () => interruptionChannel.ask('proceed').then(setView, fail);
    const leave = () => interruptionChannel.ask('leave').catch(fail);

    // Keyed by the address, so that a double tap loads the site once.
    const siteUrl = view.kind === 'continue' ? view.url : null;
    useEffect(() => {
        if (siteUrl) {
            location.replace(siteUrl);
        }
    }, [siteUrl]);

    useEffect(() => {
        if (view.kind === 'openInApp') {
            location.assign(view.link);
        }
    }, [view]);

    switch (view.kind) {
        case 'continue':
            return null;
        case 'play':
            return (
                <TabPlayer
                    view={view}
                    onDone={outcome => (outcome === 'bypassed' && view.hasSite ? proceed() : leave())}
                />
            );
        default:
            return <MessageView view={view} onProceed={proceed} onLeave={leave} />;
    }
};

export default InterruptionPage;
