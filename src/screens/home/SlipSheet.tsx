import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import ConfirmPopup from '../../components/ConfirmPopup';
import DateField from '../../components/DateField';
import Field from '../../components/Field';
import Problem from '../../components/Problem';
import Text from '../../components/Text';
import { LIMITS, textLength } from '../../core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { logSlip } from '../../store/edits';
import { selectProfile } from '../../store/selectors';
import { flashed } from '../../store/sessionSlice';
import { formatZone } from '../../utils/formatTime';

interface SlipSheetProps {
    onClose: () => void;
}

const SlipSheet: FC<SlipSheetProps> = ({ onClose }) => {
    const { t } = useTranslation(['home', 'common']);
    const dispatch = useAppDispatch();
    const { timezone } = useAppSelector(selectProfile);
    const travelling = useAppSelector(state => state.session.deviceTimeZone !== timezone);
    const [occurredAt, setOccurredAt] = useState(Date.now);
    const [note, setNote] = useState('');
    const inFuture = occurredAt > Date.now();
    const picker = { value: occurredAt, timeZone: timezone, onChange: setOccurredAt };

    const save = async () => {
        await dispatch(logSlip(occurredAt, note));
        dispatch(flashed({ text: t('slip.logged'), tone: 'neutral' }));
    };

    return (
        <ConfirmPopup
            title={t('slip.title')}
            body={t('slip.body')}
            confirmLabel={t('common:save')}
            disabled={inFuture || textLength(note) > LIMITS.note}
            hasDraft={note.trim() !== ''}
            onConfirm={save}
            onClose={onClose}>
            <Box gap="xs">
                <Box flexDirection="row" flexWrap="wrap" gap="s">
                    <DateField mode="date" label={t('slip.date')} {...picker} />
                    <DateField mode="time" label={t('slip.time')} {...picker} />
                </Box>
                {travelling && <Text variant="caption">{t('slip.zone', { zone: formatZone(timezone) })}</Text>}
                <Problem text={inFuture && t('slip.future')} />
            </Box>
            <Field
                label={t('slip.note')}
                placeholder={t('slip.notePlaceholder')}
                value={note}
                onChangeText={setNote}
                limit={LIMITS.note}
                multiline
            />
        </ConfirmPopup>
    );
};

export default SlipSheet;
