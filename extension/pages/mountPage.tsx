import { ThemeProvider } from '@shopify/restyle';
import type { ResourceLanguage } from 'i18next';
import type { FC, ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { common } from '../../src/constants/copy/common';
import { themes } from '../../src/theme';
import { createI18n } from '../../src/utils/i18n';

const SystemTheme: FC<{ children: ReactNode }> = ({ children }) => (
    <ThemeProvider theme={themes[useColorScheme() === 'light' ? 'light' : 'dark']}>{children}</ThemeProvider>
);

/** Draws a page in place of the first frame that its HTML holds. `copy` is the namespaces it needs beside `common`. */
export const mountPage = (page: ReactNode, copy: ResourceLanguage): void => {
    const root = createRoot(document.getElementById('root')!);
    flushSync(() =>
        root.render(
            <I18nextProvider i18n={createI18n({ common, ...copy })}>
                <SystemTheme>{page}</SystemTheme>
            </I18nextProvider>,
        ),
    );
};
