import type { FC } from 'react';
import { DAY } from '../../../src/core/days/units';
import { Action, Choice, Entry, Group, KnobChoice } from '../controls/parts';
import { useKnob } from '../knob';
import * as phone from './pretendPhone';
import { chooseInSafari, openPausedApp, PLAYING_IN_SAFARI, visit } from './pretendUse';

const ProtectionControls: FC = () => {
    const platform = useKnob(phone.platform);
    const browserLayer = useKnob(phone.browserLayer);
    const outside = useKnob(phone.outside);
    return (
        <Group title="Protection">
            <KnobChoice label="Platform" options={['android', 'ios']} knob={phone.platform} />
            <Choice
                label="Browser layer"
                options={['off', 'on', 'stopped']}
                value={browserLayer}
                onChange={phone.switchBrowserLayer}
            />
            <Entry label="Visit" initial="https://www.example.xxx/watch?v=1" onSubmit={visit} />
            {outside && <p>Outside the app: {outside}</p>}
            {outside === PLAYING_IN_SAFARI && (
                <>
                    <Action label="Resist in Safari" onClick={() => chooseInSafari('resisted')} />
                    <Action label="Open anyway in Safari" onClick={() => chooseInSafari('bypassed')} />
                </>
            )}
            <Action label="Open a paused app" onClick={openPausedApp} />
            <Action label="Revoke the filter’s permission" onClick={() => phone.filterLayer.set('permissionNeeded')} />
            {platform === 'ios' ? (
                <>
                    <Action
                        label="Age the heartbeat"
                        onClick={() => phone.browserLastSeenAt.set(Date.now() - 3.5 * DAY)}
                    />
                    <KnobChoice label="Private tabs" options={['covered', 'uncovered']} knob={phone.privateTabs} />
                </>
            ) : (
                <>
                    <Action label="Kill the filter" onClick={() => phone.filterLayer.set('stopped')} />
                    <KnobChoice label="Private DNS" options={['automatic', 'named host']} knob={phone.privateDns} />
                    <KnobChoice label="Other browser" options={['none', 'unreadable']} knob={phone.otherBrowser} />
                </>
            )}
        </Group>
    );
};

export default ProtectionControls;
