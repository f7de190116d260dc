import { useEffect, useEffectEvent, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Popup from '../../components/Popup';
import Problem from '../../components/Problem';
import Text from '../../components/Text';
import Waiting from '../../components/Waiting';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectLinkedDevices } from '../../store/account/devices';
import { flashed } from '../../store/sessionSlice';
import { useLinkCode } from './useLinkCode';

interface LinkCodePopupProps {
    onClose: () => void;
}

const LinkCodePopup: FC<LinkCodePopupProps> = ({ onClose }) => {
    const { t } = useTranslation(['devices', 'common']);
    const dispatch = useAppDispatch();
    const [link, renew] = useLinkCode();
    const devices = useAppSelector(selectLinkedDevices);
    const [known] = useState(() => new Set(devices.map(({ id }) => id)));
    const newcomer = devices.find(({ id, kind }) => kind === 'desktop_ext' && !known.has(id));

    const welcome = useEffectEvent((name: string) => {
        onClose();
        dispatch(flashed({ text: t('link.linked', { name }), tone: 'neutral' }));
    });
    useEffect(() => newcomer && welcome(newcomer.label), [newcomer]);

    return (
        <Popup title={t('link.action')} onClose={onClose}>
            <Text color="muted">{t('link.steps')}</Text>
            <Card alignItems="center" justifyContent="center" gap="s" padding="xs" minHeight={132}>
                {link.state === 'making' && <Waiting label={t('link.making')} />}
                {link.state === 'ready' && <Code {...link} />}
                <Problem text={link.state === 'failed' && t(`link.problems.${link.problem}`)} />
            </Card>
            <Text variant="caption">{t('link.limits')}</Text>
            <Box gap="s">
                {link.state === 'failed' && <Button label={t('link.renew')} onPress={renew} />}
                <Button variant="outline" label={t('common:close')} onPress={onClose} />
            </Box>
        </Popup>
    );
};

const Code: FC<{ code: string; secondsLeft: number }> = ({ code, secondsLeft }) => {
    const { t } = useTranslation('devices');
    const time = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`;
    return (
        <>
            <Text variant="title" selectable textAlign="center" style={[styles.figures, styles.code]}>
                {code}
            </Text>
            <Text variant="caption" role="timer" textAlign="center" style={styles.figures}>
                {t('link.expiresIn', { time })}
            </Text>
        </>
    );
};

const styles = StyleSheet.create({
    figures: { fontVariant: ['tabular-nums'] },
    code: { fontSize: 22, letterSpacing: 0.5 },
});

export default LinkCodePopup;
