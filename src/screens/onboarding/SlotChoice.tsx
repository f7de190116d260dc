import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import StylePicker from '../../components/StylePicker';
import type { Slot } from '../../core/records/vocabulary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { changeStyle } from '../../store/edits';
import { selectChosenStyle } from '../../store/selectors';

interface SlotChoiceProps {
    slot: Slot;
}

const SlotChoice: FC<SlotChoiceProps> = ({ slot }) => {
    const { t } = useTranslation('onboarding');
    const save = useSave();
    const chosen = useAppSelector(state => selectChosenStyle(state, slot).style);
    const title = t(`styles.${slot}`);
    return (
        <Section title={title}>
            <StylePicker label={title} value={chosen} onChange={style => save(changeStyle(slot, { style }))} />
        </Section>
    );
};

export default SlotChoice;
