import 'i18next';
import type { appCopy } from '../constants/copy';
import type { companion } from '../constants/copy/companion';
import type { interruption } from '../constants/copy/interruption';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof appCopy & { companion: typeof companion; interruption: typeof interruption };
    }
}
