import { ThemeProvider } from '@shopify/restyle';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../components/Box';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import { Mark } from '../components/Wordmark';
import { themes } from '../theme';

interface LaunchScreenProps {
    failed: boolean;
    onRetry: () => void;
}

const LaunchScreen: FC<LaunchScreenProps> = ({ failed, onRetry }) => {
    const { t } = useTranslation();
    return (
        <ThemeProvider theme={themes.dark}>
            <Box flex={1} backgroundColor="background" alignItems="center" justifyContent="center">
                {failed ? (
                    <EmptyState glyph={HardDrive} title={t('launchFailed.title')} body={t('launchFailed.body')}>
                        <Button label={t('retry')} onPress={onRetry} />
                    </EmptyState>
                ) : (
                    <Mark size={72} />
                )}
            </Box>
        </ThemeProvider>
    );
};

export default LaunchScreen;
