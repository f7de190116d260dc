import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import DiscardChoices from '../../components/DiscardChoices';
import Field from '../../components/Field';
import Page from '../../components/Page';
import Popup from '../../components/Popup';
import Problem from '../../components/Problem';
import Text from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { MAX_LIST_BYTES, readList, type ListRefusal, type SiteList } from '../../core/protection/readList';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { ScreenProps } from '../../navigation/routes';
import ImportPreview from './ImportPreview';
import { SITE_INPUT } from './siteText';
import { useListWording } from './useListWording';

type Reading = SiteList | { refusal: ListRefusal | 'unreadable' } | null;

const ImportListScreen: FC<ScreenProps<'ImportList'>> = ({ navigation }) => {
    const { t } = useTranslation(['blockList', 'common']);
    const { files } = useServices();
    const wording = useListWording();
    const [text, setText] = useState('');
    const [reading, setReading] = useState<Reading>(null);
    const [discarding, setDiscarding] = useState(false);
    const previewing = reading !== null && 'items' in reading;

    const hasDraft = text.trim() !== '';
    const leave = hasDraft ? () => setDiscarding(true) : navigation.goBack;
    const keep = () => setDiscarding(false);
    const discard = () => {
        setDiscarding(false);
        navigation.goBack();
    };
    const stepBack = previewing ? () => setReading(null) : leave;
    useAndroidBack(stepBack);
    useEffect(() => navigation.setOptions({ gestureEnabled: !hasDraft }), [navigation, hasDraft]);

    const readFile = async (): Promise<Reading> => {
        const file = await files.pickText(MAX_LIST_BYTES);
        if (file.outcome === 'read') {
            return readList(file.text);
        }
        return file.outcome === 'tooLarge' ? { refusal: 'too-large' } : null;
    };
    const pick = () => readFile().then(setReading, () => setReading({ refusal: 'unreadable' }));

    if (previewing) {
        return <ImportPreview list={reading} onBack={stepBack} onSaved={navigation.goBack} />;
    }
    return (
        <Page
            title={t('import.title')}
            onBack={stepBack}
            footer={
                <Button label={t('import.preview')} disabled={!hasDraft} onPress={() => setReading(readList(text))} />
            }>
            <Text variant="lead">{t('import.lead')}</Text>
            <Box gap="s">
                <Button variant="outline" glyph={FileUp} label={t('import.pick')} onPress={pick} />
                <Text variant="caption">{t('import.formats')}</Text>
                <Problem text={reading && wording.refused(reading.refusal)} />
            </Box>
            <Field
                {...SITE_INPUT}
                multiline
                label={t('import.paste')}
                value={text}
                onChangeText={next => {
                    setReading(null);
                    setText(next);
                }}
            />
            {discarding && (
                <Popup title={t('common:discard.title')} onClose={keep}>
                    <DiscardChoices onKeep={keep} onDiscard={discard} />
                </Popup>
            )}
        </Page>
    );
};

export default ImportListScreen;
