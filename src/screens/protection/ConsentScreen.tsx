import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Fact from '../../components/Fact';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useProtection } from '../../hooks/useProtection';
import { useSystemCall } from '../../hooks/useSystemCall';
import type { ScreenProps } from '../../navigation/routes';
import { switchFilter } from '../../store/protection/layers';

const FILTER_PERMISSIONS = { android: 'vpn', ios: 'screenTime' } as const;
const FACTS = [
    { name: 'reach', glyph: Eye },
    { name: 'limit', glyph: EyeOff },
    { name: 'kept', glyph: Smartphone },
] as const;

/** Comes before each system permission. Google Play requires it, with its own Agree, for both Android layers. */
const ConsentScreen: FC<ScreenProps<'Consent'>> = ({
    navigation,
    route: {
        params: { layer },
    },
}) => {
    const { t } = useTranslation(['protection', 'common']);
    const { protection } = useServices();
    const dispatch = useAppDispatch();
    const call = useSystemCall();
    const { platform, status } = useProtection();
    const [asking, setAsking] = useState(false);
    const permission = layer === 'browser' ? 'accessibility' : FILTER_PERMISSIONS[platform];
    const capacities = { block: status?.filterBlockCapacity ?? '', allow: status?.filterAllowCapacity ?? '' };

    const agree = async () => {
        setAsking(true);
        await call(layer === 'browser' ? protection.openSystemSettings('browserLayer') : dispatch(switchFilter(true)));
        setAsking(false);
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };

    const footer = (
        <Box gap="s">
            <Button label={t(platform === 'ios' ? 'common:continue' : 'consent.agree')} busy={asking} onPress={agree} />
            <Button variant="outline" label={t('consent.decline')} onPress={navigation.goBack} />
        </Box>
    );

    return (
        <Page title={t(`consent.${permission}.title`)} onBack={navigation.goBack} footer={footer}>
            <Text variant="lead">{t(`consent.${permission}.lead`)}</Text>
            {FACTS.map(({ name, glyph }) => (
                <Fact
                    key={name}
                    prominent
                    glyph={glyph}
                    title={t(`consent.${permission}.${name}.title`)}
                    text={t(`consent.${permission}.${name}.text`, capacities)}
                />
            ))}
        </Page>
    );
};

export default ConsentScreen;
