import { createInstance, type ResourceLanguage, type i18n } from 'i18next';

export const createI18n = (namespaces: ResourceLanguage): i18n => {
    const instance = createInstance();
    void instance.init({
        lng: 'en',
        defaultNS: 'common',
        resources: { en: namespaces },
        initAsync: false,
        // React draws values as text, so escaping them here would show entities.
        interpolation: { escapeValue: false },
    });
    return instance;
};
