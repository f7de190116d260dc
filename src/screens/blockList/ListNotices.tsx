import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPending, selectSuggestions } from '../../store/protection/selectors';
import LockedNotice from '../paywall/LockedNotice';

interface ListNoticesProps {
    /** Absent while the suggestions are on show. */
    onReviewSuggestions?: () => void;
}

const ListNotices: FC<ListNoticesProps> = ({ onReviewSuggestions }) => {
    const { t } = useTranslation(['blockList', 'coolingOff']);
    const navigation = useNavigation();
    const waiting = useAppSelector(selectPending).length;
    const suggested = useAppSelector(selectSuggestions).length;
    return (
        <>
            <LockedNotice text={t('rules.locked')} />
            {waiting > 0 && (
                <RowCard
                    glyph={Hourglass}
                    glyphColor="blue"
                    title={t('coolingOff:count', { count: waiting })}
                    onPress={() => navigation.navigate('CoolingOff')}
                />
            )}
            {suggested > 0 && onReviewSuggestions && (
                <RowCard
                    glyph={Flag}
                    glyphColor="blue"
                    title={t('suggestions.notice', { count: suggested })}
                    onPress={onReviewSuggestions}
                />
            )}
        </>
    );
};

export default ListNotices;
