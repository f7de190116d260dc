import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Box from '../../components/Box';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import GlyphButton from '../../components/GlyphButton';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { safeSearchUrl } from '../../core/matching/safeSearch';
import { useAppSelector } from '../../hooks/useAppStore';
import { useOnBackground } from '../../hooks/useOnForeground';
import type { ScreenProps } from '../../navigation/routes';
import { selectMatcher } from '../../store/protection/matcher';
import { selectPreferences } from '../../store/selectors';
import { useAppTheme } from '../../theme';

/** Loads one page after "Open anyway". Redirects on the way to it pass; the next page meets the rules again. */
const BrowserScreen: FC<ScreenProps<'Browser'>> = ({ navigation, route: { params } }) => {
    const { t } = useTranslation(['visit', 'common']);
    const { protection, views } = useServices();
    const { colors } = useAppTheme();
    const matcher = useAppSelector(selectMatcher);
    const { safeSearch } = useAppSelector(selectPreferences);
    const [url, setUrl] = useState(params.url);
    const [phase, setPhase] = useState<'asking' | 'loading' | 'loaded' | 'failed'>('asking');
    const passUsed = useRef(false);
    const latestPage = useRef(params.url);
    const { interruptionId } = params;
    const { host, domain } = matcher.matchUrl(params.url);

    useEffect(() => {
        // Without a pass the site may load all the same, and if it does not the screen says so.
        const load = () => setPhase('loading');
        protection
            .beginPass(
                interruptionId,
                [...new Set([host, domain])].filter(name => name !== null),
            )
            .then(load, load);
        return () => {
            void protection.endPass();
        };
    }, [protection, interruptionId, host, domain]);

    // Otherwise the site would be the first thing on screen when Ebbline is next opened.
    useOnBackground(() => navigation.isFocused() && navigation.goBack());

    const mayLoad = (next: string, isPage: boolean): boolean => {
        const verdict = matcher.matchUrl(next);
        if (!isPage) {
            return !verdict.blocked || verdict.domain === matcher.matchUrl(latestPage.current).domain;
        }
        if (verdict.blocked && passUsed.current) {
            navigation.replace('Player', { kind: 'site', url: next, interruptionId });
            return false;
        }
        const safer = safeSearch ? safeSearchUrl(next) : null;
        latestPage.current = safer ?? next;
        if (safer !== null) {
            setUrl(safer);
        }
        return safer === null;
    };

    const arrive = () => {
        passUsed.current = true;
        setPhase('loaded');
    };

    const retry = () => {
        if (mayLoad(latestPage.current, true)) {
            setUrl(latestPage.current);
            setPhase('loading');
        }
    };

    return (
        <Page scrolls={false}>
            <Box
                flexDirection="row"
                alignItems="center"
                gap="s"
                padding="xs"
                paddingLeft="m"
                borderBottomWidth={1}
                borderColor="border">
                <Box flex={1}>
                    <Text variant="strong" role="heading" aria-level={1}>
                        {t('title')}
                    </Text>
                    <Text variant="caption">{t('note')}</Text>
                </Box>
                {(phase === 'asking' || phase === 'loading') && (
                    <ActivityIndicator aria-label={t('common:loading')} color={colors.muted} />
                )}
                <GlyphButton glyph={X} label={t('common:close')} onPress={navigation.goBack} />
            </Box>
            {phase === 'failed' && (
                <EmptyState glyph={CloudOff} title={t('failed')} body={t('failedBody')}>
                    <Button label={t('common:retry')} onPress={retry} />
                </EmptyState>
            )}
            {(phase === 'loading' || phase === 'loaded') && (
                <views.SiteView url={url} mayLoad={mayLoad} onLoaded={arrive} onFailed={() => setPhase('failed')} />
            )}
        </Page>
    );
};

export default BrowserScreen;
