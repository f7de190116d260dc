import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowCardProps } from '../../components/RowCard';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLeft } from '../../hooks/useCoolingOff';
import { useSave } from '../../hooks/useSave';
import { requestChanges } from '../../store/protection/coolingOff';
import { selectPendingFor } from '../../store/protection/selectors';
import { selectPreferences } from '../../store/selectors';

interface GuardedSwitchProps extends Pick<RowCardProps, 'glyph' | 'title' | 'detail'> {
    subject: 'categoryOn' | 'safeSearch';
    /** Takes over switching off, to ask first. */
    onSwitchOff?: () => void;
}

/** A switch that stays on while switching it off waits for cooling-off. A second tap calls that off. */
const GuardedSwitch: FC<GuardedSwitchProps> = ({ subject, onSwitchOff, ...row }) => {
    const { t } = useTranslation('coolingOff');
    const save = useSave();
    const timeLeft = useTimeLeft();
    const on = useAppSelector(selectPreferences)[subject];
    const pending = useAppSelector(state => selectPendingFor(state, { subject, value: false }));
    const value = !on || pending !== undefined;
    const request = () => save(requestChanges([{ subject, value }]));
    return (
        <SwitchRow {...row} value={on} onChange={!value && onSwitchOff ? onSwitchOff : request}>
            {pending && (
                <Text variant="label" color="blue">
                    {t('switchesOff', { time: timeLeft(pending) })}
                </Text>
            )}
        </SwitchRow>
    );
};

export default GuardedSwitch;
