import { ThemeProvider } from '@shopify/restyle';
import type { FC, ReactNode } from 'react';
import { themes } from '../../src/theme';
import { useSystemScheme } from '../../src/hooks/useSystemScheme';

interface SystemThemeProviderProps {
    children: ReactNode;
}

const SystemThemeProvider: FC<SystemThemeProviderProps> = ({ children }) => {
    const scheme = useSystemScheme();
    return <ThemeProvider theme={themes[scheme]}>{children}</ThemeProvider>;
};

export default SystemThemeProvider;
