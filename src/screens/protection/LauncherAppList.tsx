import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useCallback, useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Box from '../../components/Box';
import Card from '../../components/Card';
import CardList from '../../components/CardList';
import Field from '../../components/Field';
import Glyph from '../../components/Glyph';
import Notice from '../../components/Notice';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import Waiting from '../../components/Waiting';
import { useServices } from '../../context/ServicesContext';
import { isRunning } from '../../core/protection/layers';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useProtection } from '../../hooks/useProtection';
import { useSystemCall } from '../../hooks/useSystemCall';
import { pauseApps } from '../../store/protection/layers';
import type { LauncherApp } from '../../types/protection';
import LockedNotice from '../paywall/LockedNotice';

const pausedFirst = (apps: LauncherApp[]) => [...apps].sort((a, b) => Number(b.paused) - Number(a.paused));

const LauncherAppList: FC = () => {
    const { t } = useTranslation(['protection', 'common']);
    const { protection } = useServices();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const call = useSystemCall();
    const { pro, browser } = useProtection();
    const [listing, setListing] = useState<LauncherApp[] | 'loading' | 'failed'>('loading');
    const [search, setSearch] = useState('');

    const load = useCallback(() => {
        protection
            .listApps()
            .then(pausedFirst)
            .then(setListing, () => setListing('failed'));
    }, [protection]);
    useEffect(load, [load]);

    const apps = Array.isArray(listing) ? listing : [];
    const shown = apps.filter(app => app.label.toLowerCase().includes(search.trim().toLowerCase()));
    const toggle = async (id: string) => {
        const next = apps.map(app => (app.id === id ? { ...app, paused: !app.paused } : app));
        setListing(next);
        if (!(await call(dispatch(pauseApps(next.filter(app => app.paused).map(app => app.id)))))) {
            load();
        }
    };
    const setUpGuard = { label: t('apps.setUpGuard'), onPress: () => navigation.navigate('BrowserGuide') };

    return (
        <CardList
            items={shown}
            keyOf={app => app.id}
            renderCard={app => <AppRow app={app} onPress={() => toggle(app.id)} />}>
            <Text variant="lead" marginBottom="s">
                {t('apps.lead')}
            </Text>
            <LockedNotice text={t('apps.locked')} />
            {pro && !isRunning(browser) && <Notice text={t('apps.needsGuard')} actions={[setUpGuard]} />}
            {apps.length > 0 && (
                <Field label={t('apps.search')} value={search} onChangeText={setSearch} autoCorrect={false} />
            )}
            {apps.length > 0 && shown.length === 0 && <Text color="muted">{t('apps.noMatch')}</Text>}
            {listing === 'loading' && <Waiting label={t('common:loading')} />}
            {listing === 'failed' && (
                <Notice
                    accent="coral"
                    text={t('apps.failed')}
                    actions={[{ label: t('common:retry'), onPress: load }]}
                />
            )}
        </CardList>
    );
};

const AppRow: FC<{ app: LauncherApp; onPress: () => void }> = ({ app: { label, iconUri, paused }, onPress }) => (
    <Tappable role="checkbox" aria-checked={paused} aria-label={label} onPress={onPress}>
        <Card
            flexDirection="row"
            alignItems="center"
            gap="s"
            paddingVertical="s"
            borderColor={paused ? 'blue' : 'border'}>
            {iconUri ? (
                <Image source={{ uri: iconUri }} style={styles.icon} />
            ) : (
                <Box
                    backgroundColor="raised"
                    borderRadius="m"
                    alignItems="center"
                    justifyContent="center"
                    minWidth={36}
                    minHeight={36}>
                    <Text variant="strong">{Array.from(label)[0]}</Text>
                </Box>
            )}
            <Box flex={1}>
                <Text variant="strong">{label}</Text>
            </Box>
            <Glyph shape={paused ? CirclePause : Circle} color={paused ? 'blue' : 'outline'} size={24} />
        </Card>
    </Tappable>
);

const styles = StyleSheet.create({
    icon: { width: 36, height: 36 },
});

export default LauncherAppList;
