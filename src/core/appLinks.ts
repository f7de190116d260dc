export type AppLink = { kind: 'panic'; source: 'widget' | 'panic_app' } | { kind: 'interrupt' };

const LINK = /^ebbline:\/\/(panic|interrupt)\/?(?:\?([^#]*))?(?:#.*)?$/i;

/** Any app or page can send a link, so nothing is taken from one but these fixed words. */
export const readAppLink = (url: string | null): AppLink | null => {
    const [, action, query = ''] = LINK.exec(url ?? '') ?? [];
    if (!action) {
        return null;
    }
    return action.toLowerCase() === 'interrupt'
        ? { kind: 'interrupt' }
        : { kind: 'panic', source: query.split('&').includes('source=widget') ? 'widget' : 'panic_app' };
};
