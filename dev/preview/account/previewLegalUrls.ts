import type { Services } from '../../../src/types/services';
import { setup } from './conditions';

/** The preview records an opened URL without loading it, so these use a reserved domain. */
export const getPreviewLegalUrls = (): Services['legalUrls'] =>
    setup.get() === 'none'
        ? { termsUrl: null, privacyPolicyUrl: null }
        : { termsUrl: 'https://ebbline.example/terms', privacyPolicyUrl: 'https://ebbline.example/privacy' };
