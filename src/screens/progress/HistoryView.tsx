import Eye from 'lucide-react-native/icons/eye';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import CardList from '../../components/CardList';
import ConfirmPopup from '../../components/ConfirmPopup';
import EmptyState from '../../components/EmptyState';
import SwitchRow from '../../components/SwitchRow';
import { newestFirst, type HistoryEntry } from '../../core/progress/history';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useReveal } from '../../hooks/useReveal';
import { deleteFromHistory } from '../../store/edits';
import { selectEvents, selectProfile, selectSlips } from '../../store/selectors';
import HistoryRow from './HistoryRow';

const HistoryView: FC = () => {
    const { t } = useTranslation(['progress', 'common']);
    const dispatch = useAppDispatch();
    const events = useAppSelector(selectEvents);
    const slips = useAppSelector(selectSlips);
    const { timezone } = useAppSelector(selectProfile);
    const entries = useMemo(() => newestFirst(events, slips), [events, slips]);
    const [revealed, setRevealed] = useReveal();
    const [toDelete, setToDelete] = useState<HistoryEntry | null>(null);

    return (
        <>
            {entries.length === 0 ? (
                <ScrollView contentContainerStyle={styles.emptyContent}>
                    <EmptyState glyph={List} title={t('history.empty')} body={t('history.emptyBody')} />
                </ScrollView>
            ) : (
                <CardList
                    underSwitcher
                    items={entries}
                    keyOf={entry => entry.id}
                    renderCard={entry => (
                        <HistoryRow entry={entry} timeZone={timezone} revealed={revealed} onDelete={setToDelete} />
                    )}>
                    <SwitchRow glyph={Eye} title={t('history.showDetails')} value={revealed} onChange={setRevealed} />
                </CardList>
            )}
            {toDelete && (
                <ConfirmPopup
                    title={t('history.deleteTitle')}
                    body={t(toDelete.type === 'slip' ? 'history.deleteSlip' : 'history.deleteEvent')}
                    confirmLabel={t('common:delete')}
                    variant="danger"
                    onConfirm={() => dispatch(deleteFromHistory(toDelete))}
                    onClose={() => setToDelete(null)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    emptyContent: { flexGrow: 1 },
});

export default HistoryView;
