import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Flag from 'lucide-react-native/icons/flag';
import Notice from '../../components/Notice';
import { readableDomain } from '../../core/domains/host';
import { useSave } from '../../hooks/useSave';
import { dismissSuggestion } from '../../store/protection/suggestions';
import { useQuickAdd } from './useQuickAdd';

interface SuggestionRowProps {
    domain: string;
}

const SuggestionRow: FC<SuggestionRowProps> = ({ domain }) => {
    const { t } = useTranslation('blockList');
    const save = useSave();
    const add = useQuickAdd();
    const dismiss = () => save(dismissSuggestion(domain));
    const allow = async () => (await add([domain], 'allow')) && dismiss();
    return (
        <Notice
            glyph={Flag}
            title={readableDomain(domain)}
            text={t('suggestions.detail')}
            actions={[
                { label: t('suggestions.allow'), onPress: allow },
                { label: t('suggestions.dismiss'), onPress: dismiss },
            ]}
        />
    );
};

export default SuggestionRow;
