import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { cleanDomain } from '../../core/domains/clean';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectMatcher } from '../../store/protection/matcher';
import { SITE_INPUT } from './siteText';
import { useQuickAdd } from './useQuickAdd';

const CheckSite: FC = () => {
    const { t } = useTranslation('blockList');
    const [text, setText] = useState('');
    const cleaned = cleanDomain(text);
    return (
        <Box gap="s">
            <Field
                {...SITE_INPUT}
                inputMode="url"
                label={t('check.label')}
                placeholder={t('check.placeholder')}
                value={text}
                onChangeText={setText}
            />
            {cleaned.ok ? (
                <Verdict domain={cleaned.domain} />
            ) : (
                <Text variant="caption">
                    {cleaned.problem === 'empty' ? t('check.note') : t(`causes.${cleaned.problem}`)}
                </Text>
            )}
        </Box>
    );
};

const Verdict: FC<{ domain: string }> = ({ domain }) => {
    const { t } = useTranslation('blockList');
    const add = useQuickAdd();
    const { blocked, cause } = useAppSelector(selectMatcher).matchHost(domain);
    const title = t(blocked ? 'check.blocked' : 'check.loads');
    const causeText = t(`check.causes.${cause}`);
    useAnnouncement(`${title}. ${causeText}`);
    const block = { label: t('check.block'), onPress: () => add([domain], 'block') };
    return (
        <Notice
            accent={blocked ? 'green' : 'blue'}
            glyph={blocked ? ShieldCheck : Globe}
            title={title}
            text={causeText}
            actions={blocked || cause === 'user-allow' ? undefined : [block]}
        />
    );
};

export default CheckSite;
