import fc from 'fast-check';
import { cleanDomain } from '../../../src/core/domains/clean';
import { hostOfUrl, readableDomain } from '../../../src/core/domains/host';
import { registrableDomain } from '../../../src/core/domains/registrable';
import { unwrapTranslator } from '../../../src/core/domains/translator';
import { domainSchema } from '../../../src/core/records/schemas';
import { anyDomain, SEEDED } from '../../support/anyDomain';

test.each([
    ['  Adult.Example ', 'adult.example'],
    ['https://WWW.Adult.example.:8443/', 'adult.example'],
    ['http://user:secret@m.adult.example', 'm.adult.example'],
    ['adult.example:8080', 'adult.example'],
    ['*.adult.example', 'adult.example'],
    ['.adult.example', 'adult.example'],
    ['*://*.adult.example/*', 'adult.example'],
    ['BÜCHER.example', 'xn--bcher-kva.example'],
    ['bu\u0308cher.example', 'xn--bcher-kva.example'],
    ['XN--BCHER-KVA.example', 'xn--bcher-kva.example'],
    ['ａｄｕｌｔ。example', 'adult.example'],
    ['\u200eadu\u00adlt.example\u200b', 'adult.example'],
    ['www.gov.uk', 'www.gov.uk'],
    ['one.blogspot.com', 'one.blogspot.com'],
])('%j becomes %s', (input, domain) => {
    expect(cleanDomain(input)).toEqual({ ok: true, domain, hadPath: false });
});

test.each(['forum.example/r/a', 'https://forum.example?board=1', 'forum.example/#/a'])('%s had a path', input => {
    expect(cleanDomain(input)).toEqual({ ok: true, domain: 'forum.example', hadPath: true });
});

test.each([
    ['empty', [' ', 'https://', '/path']],
    ['no-dot', ['nonsense', 'com', 'http://localhost:3000']],
    ['bad-character', ['a b.example', 'a_b.example', 'me@mail.example', 'a*.example', '<b>.example', '😀.example']],
    ['empty-label', ['a..example', 'a.example..']],
    ['edge-hyphen', ['-a.example', 'a-.example']],
    ['long-label', [`${'a'.repeat(64)}.example`]],
    ['too-long', [`${'abc.'.repeat(63)}example`, 'é'.repeat(1_000_000)]],
    ['bad-punycode', ['xn--a.example', 'xn--99999999999.example']],
    ['ip-address', ['192.0.2.1', 'http://192.0.2.1:80/', 'http://[2001:db8::1]:80/', '::1']],
    ['public-suffix', ['co.uk', '*.com.br']],
])('refuses with %s', (problem, inputs) => {
    expect(inputs.map(cleanDomain)).toEqual(inputs.map(() => ({ ok: false, problem })));
});

test('whatever is accepted can be stored, and cleans to itself', () => {
    const unit = fc.constantFrom(...'aZ9-..:/@* üß中İ。\u0301\ud800', 'www.', 'xn--', '.example', 'https://');
    const property = fc.property(fc.string({ unit }), input => {
        const { ok, domain } = cleanDomain(input);
        fc.pre(ok);
        expect(domainSchema.parse(domain)).toBe(domain);
        expect(cleanDomain(domain).domain).toBe(domain);
        expect(cleanDomain(readableDomain(domain)).domain).toBe(domain);
    });
    fc.assert(property, SEEDED);
});

test('the host of a URL is the one that a browser finds', () => {
    const authoritySettings = { withUserInfo: true, withPort: true };
    const urls = fc.webUrl({ authoritySettings, withQueryParameters: true, withFragments: true });
    fc.assert(
        fc.property(urls, url => hostOfUrl(url) === new URL(url).hostname),
        SEEDED,
    );
});

test.each(['about:blank', 'file:///adult.example', 'data:text/html,https://a.example', 'https://[::1]/'])(
    '%s names no host',
    url => expect(hostOfUrl(url)).toBeNull(),
);

test('unwrapping undoes what the translator does to a name', () => {
    const wrap = domain => `${domain.replaceAll('-', '--').replaceAll('.', '-')}.translate.goog`;
    fc.assert(
        fc.property(anyDomain, domain => unwrapTranslator(wrap(domain)) === domain),
        SEEDED,
    );
    expect(unwrapTranslator('1-ab--c-example.translate.goog')).toBe('ab-c.example');
});

test.each([
    ['a.b.shop.co.uk', 'shop.co.uk'],
    ['img.one.blogspot.com', 'one.blogspot.com'],
    ['co.uk', null],
    ['192.0.2.1', null],
])('the registrable domain of %s is %s', (host, domain) => expect(registrableDomain(host)).toBe(domain));
