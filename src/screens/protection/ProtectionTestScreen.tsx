import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Glyph from '../../components/Glyph';
import Page from '../../components/Page';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { TEST_HOST } from '../../core/matching/causes';
import { LAYERS, type Layer } from '../../core/native/queue';
import { isRunning } from '../../core/protection/layers';
import { useAppSelector } from '../../hooks/useAppStore';
import { useProtection } from '../../hooks/useProtection';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { noteTestResult } from '../../store/protection/queue';
import { selectProtectionNotes } from '../../store/protection/selectors';
import { formatAgo } from '../../utils/formatTime';

const ProtectionTestScreen: FC<ScreenProps<'ProtectionTest'>> = ({ navigation }) => {
    const { t } = useTranslation('protection');
    return (
        <Page title={t('test.title')} onBack={navigation.goBack}>
            <Text variant="lead">{t('test.lead', { host: TEST_HOST })}</Text>
            <Box gap="s">
                {LAYERS.map(layer => (
                    <LayerTest key={layer} layer={layer} />
                ))}
            </Box>
        </Page>
    );
};

const LayerTest: FC<{ layer: Layer }> = ({ layer }) => {
    const { t } = useTranslation('protection');
    const { t: common } = useTranslation();
    const { protection } = useServices();
    const save = useSave();
    const { platform, now, [layer]: health } = useProtection();
    const passedAt = useAppSelector(selectProtectionNotes).passedTestAt[layer];
    const [step, setStep] = useState<'untested' | 'waiting' | 'asking' | 'missed' | 'notOpened'>('untested');
    const testable = isRunning(health);
    const passed = testable && passedAt !== null;

    const run = async () => {
        // Screen Time reports nothing, so the user has to.
        const opened = platform === 'ios' && layer === 'filter' ? 'asking' : 'waiting';
        if (await save(noteTestResult(layer, null))) {
            protection.openTestAddress(layer).then(
                () => setStep(opened),
                () => setStep('notOpened'),
            );
        }
    };

    return (
        <Card gap="m">
            <Box flexDirection="row" alignItems="center" gap="s">
                <Glyph shape={passed ? CircleCheck : CircleDashed} color={passed ? 'green' : 'muted'} size={28} />
                <Box flex={1}>
                    <Text variant="strong">{t(`layers.${platform}.${layer}`)}</Text>
                    <Text color={passed ? 'green' : 'muted'} aria-live="polite">
                        {passed
                            ? t('test.passed', { ago: formatAgo(now - passedAt, common) })
                            : t(`test.${testable ? step : 'unavailable'}`)}
                    </Text>
                </Box>
            </Box>
            {step === 'asking' && !passed ? (
                <Box gap="s">
                    <Button
                        variant="outline"
                        label={t('test.sawBlock')}
                        onPress={() => save(noteTestResult(layer, Date.now()))}
                    />
                    <Button variant="outline" label={t('test.sawOther')} onPress={() => setStep('missed')} />
                </Box>
            ) : (
                testable && (
                    <Button variant={passed ? 'outline' : 'primary'} label={t(`test.run.${layer}`)} onPress={run} />
                )
            )}
        </Card>
    );
};

export default ProtectionTestScreen;
