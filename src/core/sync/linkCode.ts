/** Crockford's base 32, which leaves out the letters that look like digits. Twelve of them hold 60 bits. */
export const LINK_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LINK_CODE_LENGTH = 12;

const WHOLE_CODE = new RegExp(`^[${LINK_CODE_ALPHABET}]{${LINK_CODE_LENGTH}}$`);

/** A code as it was typed, in the form that the phone shows ("7K2M-9QXD-04TB"), or null if it cannot be one. */
export const readLinkCode = (typed: string): string | null => {
    const code = typed
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[^0-9A-Z]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');
    return WHOLE_CODE.test(code) ? code.replace(/(.{4})(?=.)/g, '$1-') : null;
};
