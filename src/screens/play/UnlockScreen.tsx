import LockOpen from 'lucide-react-native/icons/lock-open';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import type { ScreenProps } from '../../navigation/routes';
import { useReturnTo } from './useReturnTo';

/** Shown in place of the player when a listed site is opened without Pro. It records nothing. */
const UnlockScreen: FC<ScreenProps<'Unlock'>> = ({ navigation, route }) => {
    const { t } = useTranslation(['visit', 'common']);
    const returnTo = useReturnTo();
    const goOn = () => {
        navigation.goBack();
        returnTo(route.params.interruptionId);
    };
    return (
        <Page title={t('unlock.title')} onBack={navigation.goBack}>
            <EmptyState glyph={LockOpen} title={t('unlock.heading')} body={t('unlock.body')} />
            <Box gap="s">
                <Button label={t('common:seePlans')} onPress={() => navigation.replace('Paywall')} />
                <Button
                    variant="outline"
                    label={t('unlock.panic')}
                    onPress={() => navigation.replace('Player', { kind: 'panic', source: 'panic_app' })}
                />
                <Button variant="quiet" label={t('unlock.goOn')} onPress={goOn} />
            </Box>
        </Page>
    );
};

export default UnlockScreen;
