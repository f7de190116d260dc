import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Stepper from '../../components/Stepper';
import { TUNING_RANGES, type Slot } from '../../core/records/vocabulary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { changeStyle } from '../../store/edits';
import { selectChosenStyle } from '../../store/selectors';

interface CountdownStepperProps {
    slot: Slot;
}

const CountdownStepper: FC<CountdownStepperProps> = ({ slot }) => {
    const { t } = useTranslation('styles');
    const save = useSave();
    const seconds = useAppSelector(state => selectChosenStyle(state, slot).openAnywayDelaySec);
    return (
        <Stepper
            title={t('delay')}
            detail={t('delayDetail')}
            value={seconds}
            text={t('seconds', { count: seconds })}
            range={TUNING_RANGES.openAnywayDelaySec}
            onChange={openAnywayDelaySec => save(changeStyle(slot, { openAnywayDelaySec }))}
        />
    );
};

export default CountdownStepper;
