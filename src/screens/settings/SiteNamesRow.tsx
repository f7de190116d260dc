import Tag from 'lucide-react-native/icons/tag';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/SwitchRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSave } from '../../hooks/useSave';
import { changePreferences } from '../../store/edits';
import { selectPreferences } from '../../store/selectors';

const SiteNamesRow: FC = () => {
    const { t } = useTranslation('settings');
    const save = useSave();
    const on = useAppSelector(selectPreferences).recordSiteNames;
    return (
        <SwitchRow
            glyph={Tag}
            title={t('siteNames.title')}
            detail={t(on ? 'siteNames.on' : 'siteNames.off')}
            value={on}
            onChange={recordSiteNames => save(changePreferences({ recordSiteNames }))}
        />
    );
};

export default SiteNamesRow;
