import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePro } from '../../hooks/usePro';
import { useSave } from '../../hooks/useSave';
import { changeLocalSettings } from '../../store/localSettings';
import ProtectionSetup from '../protection/ProtectionSetup';
import NotificationsRow from '../settings/NotificationsRow';
import PrivacyFacts from '../settings/PrivacyFacts';
import { useQuitDateDraft } from '../settings/useQuitDateDraft';
import SlotChoice from './SlotChoice';

const STEPS = ['start', 'styles', 'protection'] as const;

const OnboardingScreen: FC = () => {
    const { t } = useTranslation(['onboarding', 'common']);
    const navigation = useNavigation();
    const save = useSave();
    const pro = usePro();
    const quitDate = useQuitDateDraft(Date.now());
    const [index, setIndex] = useState(0);
    const step = STEPS[index] ?? 'start';
    const isLast = index === STEPS.length - 1;
    const goBack = index > 0 ? () => setIndex(index - 1) : undefined;
    useAndroidBack(goBack);

    const advance = async () => {
        if (!isLast) {
            setIndex(index + 1);
        } else if ((await save(changeLocalSettings({ stage: 'main' }))) && !pro) {
            navigation.navigate('Paywall');
        }
    };
    const confirm = async () => {
        if (step !== 'start' || (await save(quitDate.edit))) {
            await advance();
        }
    };

    return (
        <Page
            title={t(`${step}.title`)}
            contentKey={step}
            onBack={goBack}
            headerAction={<Button variant="quiet" label={t('skip')} onPress={advance} />}
            footer={
                <Button
                    label={t(isLast ? 'finish' : 'common:continue')}
                    disabled={step === 'start' && !quitDate.valid}
                    onPress={confirm}
                />
            }>
            <Box
                accessible
                role="img"
                aria-label={t('step', { number: index + 1, total: STEPS.length })}
                flexDirection="row"
                gap="xs">
                {STEPS.map((name, position) => (
                    <Box
                        key={name}
                        flex={1}
                        height={4}
                        borderRadius="pill"
                        backgroundColor={position <= index ? 'blue' : 'border'}
                    />
                ))}
            </Box>
            <Text variant="lead">{t(`${step}.lead`)}</Text>
            {step === 'start' && (
                <>
                    {quitDate.field}
                    <NotificationsRow />
                    <PrivacyFacts />
                </>
            )}
            {step === 'styles' && (
                <>
                    <SlotChoice slot="blocked" />
                    <SlotChoice slot="panic" />
                </>
            )}
            {step === 'protection' && <ProtectionSetup />}
        </Page>
    );
};

export default OnboardingScreen;
