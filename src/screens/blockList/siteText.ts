import type { TextInputProps } from 'react-native';
import { visibleText } from '../../core/domains/host';

const LONGEST_QUOTE = 60;

/** For any field that takes site names, which the keyboard must neither correct nor learn. */
export const SITE_INPUT = {
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'off',
    spellCheck: false,
} satisfies TextInputProps;

/** An entry as it was written, made fit to quote: short, and with no marks that would turn the sentence around. */
export const quotable = (text: string): string => {
    const characters = Array.from(visibleText(text.slice(0, 4 * LONGEST_QUOTE)));
    return characters.slice(0, LONGEST_QUOTE).join('') + (characters.length > LONGEST_QUOTE ? '…' : '');
};
