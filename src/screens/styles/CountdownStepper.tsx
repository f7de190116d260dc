import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Stepper from '../../components/Stepper';
import { TUNING_RANGES, type Slot } from '../../core/records/vocabulary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useTimeLeft } from '../../hooks/useCoolingOff';
import { useSave } from '../../hooks/useSave';
import { requestChanges } from '../../store/protection/coolingOff';
import { selectPendingFor } from '../../store/protection/selectors';
import { selectChosenStyle } from '../../store/selectors';

interface CountdownStepperProps {
    slot: Slot;
}

const CountdownStepper: FC<CountdownStepperProps> = ({ slot }) => {
    const { t } = useTranslation(['styles', 'coolingOff']);
    const save = useSave();
    const timeLeft = useTimeLeft();
    const seconds = useAppSelector(state => selectChosenStyle(state, slot).openAnywayDelaySec);
    const pending = useAppSelector(state => selectPendingFor(state, { subject: 'delay', slot, value: seconds }));
    const asked = Number(pending?.change.value ?? seconds);
    return (
        <Stepper
            title={t('delay')}
            detail={pending ? t('coolingOff:delayStays', { seconds, time: timeLeft(pending) }) : t('delayDetail')}
            value={asked}
            text={t('seconds', { count: asked })}
            range={TUNING_RANGES.openAnywayDelaySec}
            onChange={value => save(requestChanges([{ subject: 'delay', slot, value }]))}
        />
    );
};

export default CountdownStepper;
