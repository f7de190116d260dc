import Compass from 'lucide-react-native/icons/compass';
import Laptop from 'lucide-react-native/icons/laptop';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmPopup from '../../components/ConfirmPopup';
import GlyphBadge from '../../components/GlyphBadge';
import Text from '../../components/Text';
import { deviceHealth, type DeviceHealth } from '../../core/protection/deviceHealth';
import type { Device } from '../../core/records/types';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { usePro } from '../../hooks/usePro';
import { changeDevice, selectIsOnThisPhone } from '../../store/account/devices';
import type { Accent } from '../../theme';
import { formatAgo } from '../../utils/formatTime';
import RenamePopup from './RenamePopup';

interface DeviceCardProps {
    device: Device;
    canRename?: boolean;
}

const DeviceCard: FC<DeviceCardProps> = ({ device, canRename = true }) => {
    const { t } = useTranslation(['common', 'devices']);
    const dispatch = useAppDispatch();
    const now = useNow();
    const isHere = useAppSelector(state => selectIsOnThisPhone(state, device));
    const isThisPhone = isHere && device.kind === 'phone';
    const health = deviceHealth(isThisPhone ? { ...device, lastSeenAt: now } : device, usePro(), now);
    const [asking, setAsking] = useState<'rename' | 'part' | null>(null);
    const close = () => setAsking(null);
    const { kind, label: name } = device;
    const parting = kind === 'desktop_ext' ? 'unlink' : 'remove';
    const ink = inks[health];

    return (
        <Card padding="none">
            <Box flexDirection="row" alignItems="flex-start" gap="m" padding="m">
                <GlyphBadge shape={glyphs[kind]} color={ink} />
                <Box accessible flex={1}>
                    <Text variant="heading">{name}</Text>
                    <Text variant="label" color={ink}>
                        {t(`devices:health.${health}`)}
                    </Text>
                    <Text variant="caption">
                        {isThisPhone
                            ? t('devices:thisPhone')
                            : t('devices:lastSeen', { ago: formatAgo(now - device.lastSeenAt, t) })}
                    </Text>
                </Box>
            </Box>
            <Box flexDirection="row" flexWrap="wrap" justifyContent="flex-end" borderTopWidth={1} borderColor="border">
                {!isHere && (
                    <Button
                        variant="quiet"
                        label={t(`devices:${parting}.action`)}
                        spokenLabel={t(`devices:${parting}.spoken`, { name })}
                        onPress={() => setAsking('part')}
                    />
                )}
                {canRename && (
                    <Button
                        variant="quiet"
                        label={t('devices:rename.action')}
                        spokenLabel={t('devices:rename.spoken', { name })}
                        onPress={() => setAsking('rename')}
                    />
                )}
            </Box>
            {asking === 'rename' && <RenamePopup device={device} onClose={close} />}
            {asking === 'part' && (
                <ConfirmPopup
                    title={t(`devices:${parting}.title`)}
                    body={t(`devices:${parting}.body`, { name })}
                    confirmLabel={t(`devices:${parting}.action`)}
                    variant="danger"
                    onConfirm={() => dispatch(changeDevice(device, { deleted: true }))}
                    onClose={close}
                />
            )}
        </Card>
    );
};

const glyphs = { phone: Smartphone, browser_ext: Compass, desktop_ext: Laptop };

const inks: Record<DeviceHealth, Accent | 'muted'> = {
    protected: 'green',
    locked: 'muted',
    silent: 'coral',
    blockingOff: 'coral',
    privateWindowsUncovered: 'coral',
};

export default DeviceCard;
