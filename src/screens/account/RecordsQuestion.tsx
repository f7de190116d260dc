import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Popup from '../../components/Popup';
import Text from '../../components/Text';
import { useAppDispatch } from '../../hooks/useAppStore';
import { cancelSignIn, finishSignIn } from '../../store/account/signIn';
import type { Question } from '../../store/account/state';
import { useExport } from '../transfer/useExport';
import UnsyncedWarning from './UnsyncedWarning';

interface RecordsQuestionProps {
    question: Question;
    email: string;
}

/** Asked before a sign-in moves or erases any record. */
const RecordsQuestion: FC<RecordsQuestionProps> = ({ question, email }) => {
    const { t } = useTranslation(['account', 'common']);
    const dispatch = useAppDispatch();
    const exporting = useExport();
    const [asked, setAsked] = useState<Question | 'discard'>(question);
    const erases = asked !== 'merge';
    const cancel = () => (asked === 'discard' ? setAsked('merge') : dispatch(cancelSignIn));
    return (
        <Popup title={t(`${asked}.title`)} onClose={cancel}>
            <Text color="muted">{t(`${asked}.body`, { email })}</Text>
            {erases && <UnsyncedWarning exporting={exporting} />}
            <Box gap="s">
                <Button
                    variant={erases ? 'danger' : 'primary'}
                    label={t(`${asked}.confirm`)}
                    disabled={exporting.busy}
                    onPress={() => dispatch(finishSignIn(!erases))}
                />
                {!erases && <Button variant="outline" label={t('merge.discard')} onPress={() => setAsked('discard')} />}
                <Button variant={erases ? 'outline' : 'quiet'} label={t('common:cancel')} onPress={cancel} />
            </Box>
        </Popup>
    );
};

export default RecordsQuestion;
