import type { FC } from 'react';
import { useAppDispatch } from '../../../src/hooks/useAppStore';
import { changeProfile } from '../../../src/store/edits';
import { changeLocalSettings } from '../../../src/store/localSettings';
import { selectProfile } from '../../../src/store/selectors';
import type { AppThunk } from '../../../src/store/types';
import { sampleHistory } from '../../seed/sampleHistory';
import { useKnob } from '../knob';
import { lastOpened, restartWithLink, sendLink } from '../standIns/links';
import { scheduledNotifications } from '../standIns/notifications';
import { permissionAnswer } from '../standIns/permission';
import { diskSpace, previewStorage } from '../standIns/storage';
import { Action, Entry, Group, KnobChoice } from './parts';

const addSampleHistory: AppThunk = async (dispatch, getState, { records }) => {
    const sample = sampleHistory({ now: Date.now(), timezone: selectProfile(getState()).timezone });
    await records.save(sample.records);
    await dispatch(changeProfile({ quitStartAt: sample.quitStartAt }));
    await dispatch(changeLocalSettings({ stage: 'main' }));
};

const reinstall = async () => {
    await previewStorage.removeMany([...(await previewStorage.getAllKeys())]);
    localStorage.clear();
    window.location.reload();
};

const PhoneControls: FC = () => {
    const dispatch = useAppDispatch();
    const [nextNotification] = useKnob(scheduledNotifications);
    const opened = useKnob(lastOpened);
    return (
        <Group title="Phone">
            <Action label="Tap the widget" onClick={() => restartWithLink('ebbline://panic?source=widget')} />
            <Action label="Add months of history" onClick={() => dispatch(addSampleHistory)} />
            <Action label="Reinstall" onClick={reinstall} />
            <Entry label="Open link" initial="ebbline://panic" onSubmit={sendLink} />
            <KnobChoice label="Permission answer" options={['allow', 'deny']} knob={permissionAnswer} />
            <KnobChoice label="Storage" options={['free', 'full']} knob={diskSpace} />
            {nextNotification && (
                <p>
                    Next notification: “{nextNotification.title}”, {new Date(nextNotification.at).toLocaleString()}
                </p>
            )}
            {opened && <p>The app last opened {opened}</p>}
        </Group>
    );
};

export default PhoneControls;
