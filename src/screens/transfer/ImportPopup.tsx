import { useState, type FC, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmPopup from '../../components/ConfirmPopup';
import Popup from '../../components/Popup';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import type { Setting } from '../../core/account/ownRecords';
import { LIMITS } from '../../core/records/vocabulary';
import { recordsToImport } from '../../core/transfer/planImport';
import { LARGEST_IMPORT_MB } from '../../core/transfer/readExport';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { ImportPreview, PickedImport } from '../../store/account/transfer';
import { saveWithCoolingOff } from '../../store/protection/coolingOff';
import { flashed } from '../../store/sessionSlice';
import { formatInstant } from '../../utils/formatTime';
import ImportSummary from './ImportSummary';

interface ImportPopupProps {
    picked: PickedImport;
    onClose: () => void;
}

const ImportPopup: FC<ImportPopupProps> = ({ picked, onClose }) => {
    const { t } = useTranslation(['transfer', 'common']);
    const report = (title: string, content: ReactNode) => (
        <Popup title={title} onClose={onClose}>
            {content}
            <Button variant="outline" label={t('common:close')} onPress={onClose} />
        </Popup>
    );

    if ('problem' in picked) {
        const limits = { rules: LIMITS.rules, megabytes: LARGEST_IMPORT_MB };
        return report(t('import.refused'), <Text color="muted">{t(`import.problems.${picked.problem}`, limits)}</Text>);
    }
    return recordsToImport(picked.plan, true).length === 0 ? (
        report(t('import.nothingNew'), <ImportSummary {...picked} />)
    ) : (
        <Offer preview={picked} onClose={onClose} />
    );
};

const Offer: FC<{ preview: ImportPreview; onClose: () => void }> = ({ preview, onClose }) => {
    const { t } = useTranslation('transfer');
    const dispatch = useAppDispatch();
    const { plan } = preview;
    const [withSettings, setWithSettings] = useState(!plan.overlaps);
    const records = recordsToImport(plan, withSettings);

    const save = async () => {
        const { length: count } = await dispatch(saveWithCoolingOff(records));
        dispatch(flashed({ text: count > 0 ? t('import.held', { count }) : t('import.done'), tone: 'neutral' }));
    };
    const nameOf = (setting: Setting) =>
        setting.type === 'profile'
            ? t('import.settingNames.profile', { date: formatInstant(setting.quitStartAt, setting.timezone, 'date') })
            : t(`import.settingNames.${setting.type}`);

    return (
        <ConfirmPopup
            title={t('import.title')}
            confirmLabel={t('import.confirm')}
            disabled={records.length === 0}
            onConfirm={save}
            onClose={onClose}>
            <ImportSummary {...preview} />
            {plan.settings.length > 0 && (
                <SwitchRow
                    title={t('import.settings')}
                    detail={[...new Set(plan.settings.map(nameOf))].join('\n')}
                    value={withSettings}
                    onChange={setWithSettings}
                />
            )}
        </ConfirmPopup>
    );
};

export default ImportPopup;
