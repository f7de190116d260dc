import fc from 'fast-check';
import { LINK_CODE_ALPHABET, LINK_CODE_LENGTH, readLinkCode } from '../../../src/core/sync/linkCode';

test.each(['7K2M-9QXD-01TB', '7k2m9qxd01tb', ' 7k2m 9qxd o1tb\n', '7K2M–9QXD—OlTB', '７Ｋ２Ｍ-9QXD-0ITB.'])(
    '%j is read as the code on the phone',
    typed => expect(readLinkCode(typed)).toBe('7K2M-9QXD-01TB'),
);

test.each(['', '7K2M-9QXD', '7K2M-9QXD-01TBB', '7K2M-9QXD-01TU'])('%j is no code', typed =>
    expect(readLinkCode(typed)).toBeNull(),
);

test('case and separators never change a code', () => {
    const keystroke = fc.tuple(fc.constantFrom(...LINK_CODE_ALPHABET), fc.boolean(), fc.constantFrom('', ' ', '-'));
    fc.assert(
        fc.property(fc.array(keystroke, { minLength: LINK_CODE_LENGTH, maxLength: LINK_CODE_LENGTH }), keys => {
            const typed = keys.map(([letter, small, gap]) => (small ? letter.toLowerCase() : letter) + gap).join('');
            expect(readLinkCode(typed).replaceAll('-', '')).toBe(keys.map(([letter]) => letter).join(''));
        }),
        { seed: 3 },
    );
});
