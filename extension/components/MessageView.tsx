import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wind from 'lucide-react-native/icons/wind';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../src/components/Button';
import { pageUrl } from '../files';
import type { PlainView } from '../messaging/interruptionChannel';
import PageMessage from './PageMessage';

interface MessageViewProps {
    view: PlainView;
    onProceed: () => void;
    onLeave: () => void;
}

const MessageView: FC<MessageViewProps> = ({ view, onProceed, onLeave }) => {
    const { t } = useTranslation(['interruption', 'common']);
    const words = { title: t(`${view.kind}.title`), body: t(`${view.kind}.body`) };
    const closeTab = <Button variant="outline" label={t('closeTab')} onPress={onLeave} />;

    switch (view.kind) {
        case 'unlock':
            return (
                <PageMessage glyph={LockOpen} accent="blue" {...words}>
                    <Button label={t('unlock.link')} onPress={() => chrome.tabs.create({ url: pageUrl('firstRun') })} />
                    <Button
                        variant="outline"
                        label={t('unlock.panic')}
                        onPress={() => location.replace(pageUrl('panic'))}
                    />
                    {view.hasSite && <Button variant="quiet" label={t('unlock.continue')} onPress={onProceed} />}
                </PageMessage>
            );
        case 'check':
            return (
                <PageMessage glyph={ShieldCheck} accent="green" {...words}>
                    {closeTab}
                </PageMessage>
            );
        case 'openInApp':
            return (
                <PageMessage glyph={Smartphone} accent="blue" {...words}>
                    <Button label={t('openInApp.open')} onPress={onProceed} />
                    {closeTab}
                </PageMessage>
            );
        case 'over':
            return (
                <PageMessage glyph={Wind} accent="blue" {...words}>
                    {closeTab}
                </PageMessage>
            );
        case 'failed':
            return (
                <PageMessage glyph={CircleAlert} accent="coral" {...words}>
                    <Button label={t('common:retry')} onPress={() => location.replace(location.href)} />
                </PageMessage>
            );
    }
};

export default MessageView;
