import punycode from 'punycode/punycode.js';

export const PUNYCODE_MARK = 'xn--';

const WEB_URL = /^(?:https?|wss?):\/\/(?:[^/\\?#]*@)?([^/\\?#:[]*)/i;
// Nearly every URL from a browser has this form, and its host needs no cleaning.
const PLAIN_URL = /^https?:\/\/([a-z0-9.-]*[a-z])\//;
export const NON_ASCII = /[\u0080-\uffff]/;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Drops the soft hyphens, direction marks and zero-width characters that pasted text carries along. */
export const visibleText = (text: string): string => text.replace(INVISIBLE, '');

// Punycode is slow on long text and can overflow, and no real name is this long.
const encoded = (name: string): string => (name.length > 1000 ? name : punycode.toASCII(name));

/** A host name as a browser sends it: lower case, international labels in punycode, and no final dot. */
export const asciiHost = (name: string): string => {
    const ascii = NON_ASCII.test(name) ? encoded(name.normalize('NFKC').toLowerCase()) : name.toLowerCase();
    return ascii.endsWith('.') ? ascii.slice(0, -1) : ascii;
};

/** Null unless the URL is a web or WebSocket address that names a host. */
export const hostOfUrl = (url: string): string | null =>
    PLAIN_URL.exec(url)?.[1] ?? (asciiHost(WEB_URL.exec(url)?.[1] ?? '') || null);

/** A stored domain as people read it: `bücher.example` for `xn--bcher-kva.example`. Broken punycode stays as it is. */
export const readableDomain = (domain: string): string => {
    try {
        return punycode.toUnicode(domain);
    } catch {
        return domain;
    }
};
