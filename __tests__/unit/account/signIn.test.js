import fc from 'fast-check';
import { isSignInLink, readEmail } from '../../../src/core/account/signIn';

test.each([
    ' Sam@Mail.Example\n',
    '\u202asam@mail.example\u202c',
    'ｓａｍ＠ｍａｉｌ．ｅｘａｍｐｌｅ',
    'Sam <sam@mail.example>',
    'mailto:sam@mail.example',
])('%j is read as the plain address', typed => expect(readEmail(typed)).toBe('sam@mail.example'));

test.each(["o'neil+app@mail.example", 'sam@bücher.example'])('%j is left as it is', email =>
    expect(readEmail(email)).toBe(email),
);

test.each(['', 'sam', 'sam@mail', 'sam @mail.example', 'a@b.example, c@d.example', `${'a'.repeat(250)}@b.example`])(
    '%j is refused',
    typed => expect(readEmail(typed)).toBeNull(),
);

test('any valid address is accepted, whatever its case and the spaces around it', () =>
    fc.assert(
        fc.property(fc.emailAddress(), email => readEmail(` ${email.toUpperCase()}\t`) === email),
        { seed: 4 },
    ));

test('only sign-in links are followed, wrapped or not', () => {
    const link = 'https://app.example/__/auth/action?apiKey=k&mode=signIn&oobCode=c';
    const links = [link, `https://app.example/__/auth/links?link=${encodeURIComponent(link)}`];
    const others = ['ebbline://panic', link.replace('signIn', 'resetPassword'), '%'];
    expect([...links, ...others].filter(isSignInLink)).toEqual(links);
});
