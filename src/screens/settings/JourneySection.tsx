import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile, selectReason } from '../../store/selectors';
import { formatInstant, formatZone } from '../../utils/formatTime';
import QuitDatePopup from './QuitDatePopup';
import ReasonPopup from './ReasonPopup';
import TimeZonePopup from './TimeZonePopup';

const popups = { reason: ReasonPopup, quitDate: QuitDatePopup, timeZone: TimeZonePopup };

const JourneySection: FC = () => {
    const { t } = useTranslation('settings');
    const { quitStartAt, timezone } = useAppSelector(selectProfile);
    const reason = useAppSelector(selectReason);
    const [open, setOpen] = useState<keyof typeof popups | null>(null);
    const OpenPopup = open && popups[open];
    return (
        <Section title={t('journey')}>
            <RowCard
                glyph={Heart}
                title={t('reason.title')}
                detail={t(reason.text || reason.nextAction ? 'reason.set' : 'reason.unset')}
                onPress={() => setOpen('reason')}
            />
            <RowCard
                glyph={CalendarDays}
                title={t('quitDate.title')}
                detail={formatInstant(quitStartAt, timezone, 'date')}
                onPress={() => setOpen('quitDate')}
            />
            <RowCard
                glyph={Globe}
                title={t('timeZone.title')}
                detail={formatZone(timezone)}
                onPress={() => setOpen('timeZone')}
            />
            {OpenPopup && <OpenPopup onClose={() => setOpen(null)} />}
        </Section>
    );
};

export default JourneySection;
