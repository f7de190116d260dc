import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { useAppTheme } from '../theme';
import Box from './Box';
import Text from './Text';

/** The wave that ebbs to a flat line, as in the app's icon. */
export const Mark: FC<{ size: number }> = ({ size }) => {
    const { colors } = useAppTheme();
    return (
        <Svg aria-hidden width={size} height={size} viewBox="18 17 60 60">
            <G fill="none" strokeWidth={6} strokeLinecap="round">
                <Path stroke={colors.coral} d="M22 33q13-15 26 0t26 0" />
                <Path stroke={colors.blue} d="M22 51q13-7 26 0t26 0" />
                <Path stroke={colors.green} d="M22 68h52" />
            </G>
        </Svg>
    );
};

const Wordmark: FC = () => {
    const { t } = useTranslation();
    return (
        <Box flexDirection="row" alignItems="center" gap="s">
            <Mark size={28} />
            <Text variant="title" maxFontSizeMultiplier={1.4}>
                {t('appName')}
            </Text>
        </Box>
    );
};

export default Wordmark;
