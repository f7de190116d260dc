import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import RowCard, { type RowCardProps } from '../../components/RowCard';
import Section from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectAccount } from '../../store/account/selectors';
import { previewImport, type PickedImport } from '../../store/account/transfer';
import { flashed } from '../../store/sessionSlice';
import { useAppTheme } from '../../theme';
import ImportPopup from '../transfer/ImportPopup';
import { useExport } from '../transfer/useExport';
import DeleteAccountPopup from './DeleteAccountPopup';

const DataSection: FC = () => {
    const { t } = useTranslation('transfer');
    const dispatch = useAppDispatch();
    const account = useAppSelector(selectAccount);
    const exporting = useExport();
    const [picked, setPicked] = useState<PickedImport | null>(null);

    const exportAll = async () => {
        const message = await exporting.start();
        return message && dispatch(flashed(message));
    };

    return (
        <Section title={t('title')}>
            <JobRow glyph={Download} title={t('export.action')} detail={t('export.detail')} job={exportAll} />
            <JobRow
                glyph={Upload}
                title={t('import.action')}
                detail={t('import.detail')}
                job={() => dispatch(previewImport).then(setPicked)}
            />
            {/* Keyed, so that a question about one account is never left open over another. */}
            {account && <DeleteAccountRow key={account.id} />}
            {picked && <ImportPopup picked={picked} onClose={() => setPicked(null)} />}
        </Section>
    );
};

const JobRow: FC<RowCardProps & { job: () => Promise<unknown> }> = ({ job, ...row }) => {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [busy, setBusy] = useState(false);
    const run = () => {
        setBusy(true);
        return job().finally(() => setBusy(false));
    };
    return busy ? (
        <RowCard {...row} trailing={<ActivityIndicator aria-label={t('loading')} color={colors.blue} />} />
    ) : (
        <RowCard {...row} onPress={run} />
    );
};

const DeleteAccountRow: FC = () => {
    const { t } = useTranslation('account');
    const [asking, setAsking] = useState(false);
    return (
        <>
            <RowCard
                glyph={Trash}
                glyphColor="coral"
                title={t('deletion.action')}
                detail={t('deletion.detail')}
                onPress={() => setAsking(true)}
            />
            {asking && <DeleteAccountPopup onClose={() => setAsking(false)} />}
        </>
    );
};

export default DataSection;
