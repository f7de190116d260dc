import type { ResourceLanguage } from 'i18next';
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot, type Root } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { common } from '../../src/constants/copy/common';
import { createI18n } from '../../src/utils/i18n';

/** Draws a page in place of the first frame that its HTML holds. `copy` is the namespaces it needs beside `common`. */
export const mountPage = (page: ReactNode, copy: ResourceLanguage): Root => {
    const root = createRoot(document.getElementById('root')!);
    flushSync(() => root.render(<I18nextProvider i18n={createI18n({ common, ...copy })}>{page}</I18nextProvider>));
    return root;
};
