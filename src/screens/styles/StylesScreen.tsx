import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Section from '../../components/Section';
import Segments from '../../components/Segments';
import Stepper from '../../components/Stepper';
import StylePicker from '../../components/StylePicker';
import SwitchRow from '../../components/SwitchRow';
import type { Tuning } from '../../core/records/types';
import { SLOTS, TUNING_RANGES, type Slot } from '../../core/records/vocabulary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { changeStyle } from '../../store/edits';
import { selectChosenStyle } from '../../store/selectors';
import LockedNotice from '../paywall/LockedNotice';
import CountdownStepper from './CountdownStepper';

const StylesScreen: FC = () => {
    const { t } = useTranslation('styles');
    const navigation = useNavigation();
    const save = useSave();
    const [slot, setSlot] = useState<Slot>('blocked');
    const setting = useAppSelector(state => selectChosenStyle(state, slot));
    const tune = (changes: Partial<Tuning>) => save(changeStyle(slot, changes));

    const switcher = (
        <Segments
            label={t('slot')}
            options={SLOTS}
            value={slot}
            nameOf={name => t(`slots.${name}`)}
            onChange={setSlot}
        />
    );
    const preview = (
        <Button
            glyph={Play}
            label={t('preview')}
            onPress={() => navigation.navigate('Player', { kind: 'preview', slot })}
        />
    );

    return (
        <Page title={t('title')} switcher={switcher} footer={preview}>
            <LockedNotice text={t('locked')} />
            <StylePicker label={t('style')} value={setting.style} onChange={style => tune({ style })} />
            <Section title={t('tuning')}>
                <Stepper
                    title={t('duration')}
                    detail={t('durationDetail')}
                    value={setting.durationSec}
                    text={t('seconds', { count: setting.durationSec })}
                    range={TUNING_RANGES.durationSec}
                    step={5}
                    onChange={durationSec => tune({ durationSec })}
                />
                <Stepper
                    title={t('items')}
                    value={setting.itemCount}
                    text={String(setting.itemCount)}
                    range={TUNING_RANGES.itemCount}
                    onChange={itemCount => tune({ itemCount })}
                />
                <CountdownStepper slot={slot} />
                <SwitchRow title={t('sound')} value={setting.soundOn} onChange={soundOn => tune({ soundOn })} />
            </Section>
        </Page>
    );
};

export default StylesScreen;
