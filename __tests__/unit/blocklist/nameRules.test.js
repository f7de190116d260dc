import { compileBlockList } from '../../../scripts/blocklist/compile';
import { hostPatterns, nameHints } from '../../../scripts/blocklist/hostPatterns';
import { parseNameRules } from '../../../scripts/blocklist/nameRules';
import { asciiHost } from '../../../src/core/domains/host';
import { isGuessFromName } from '../../../src/core/matching/causes';
import { NAME_CAUSES, nameReader } from '../../../src/core/matching/nameReader';
import { ruleHosts } from '../../support/ruleHosts';

const hostsOf = names => names.split(/\s+/).map(name => asciiHost(`${name}.example`));

describe('the rule language', () => {
    test.each([
        ['red', 'red bored a.redo', 'r-ed'],
        ['.red', 'red redo a.red', 'bored a-red'],
        ['_red_', 'red a-red 1red2', 'bored redo'],
        ['.red~.', 'red red7 red-24', 'red7a redo'],
        ['{red\n blue}{-}?{car van} # note', 'redcar blue-van', 'red red.car note'],
        ['.{красный}{дом}?.', 'красный a.красныйдом', 'красныйкот'],
    ])('%j', (text, matched, unmatched) => {
        const layer = { cause: 'name', rules: parseNameRules(text) };
        const read = nameReader({ nameRules: hostPatterns(layer), nameHints: nameHints([layer]) });
        expect(hostsOf(`${matched} ${unmatched}`).filter(read)).toEqual(hostsOf(matched));
    });

    test.each(['{red blue', 'Red', 'red/car', '69', '{}', '{red}?', 'красный'])('%s is refused', text => {
        expect(() => parseNameRules(text)).toThrow('cannot be read');
    });

    test.each(['av', '.a~red'])('%s is too short to look for', text => {
        expect(() => nameHints([{ cause: 'name', rules: parseNameRules(text) }])).toThrow('must open with');
    });
});

describe('the built-in name rules', () => {
    const { rules, safari } = compileBlockList();
    const read = nameReader(rules);
    const isBlocked = host => isGuessFromName(read(host));

    test.each([
        ['mirrors', 'xhamster42 de.xvideos3 missav123 beeg2 toonily-new'],
        ['words', 'gaypornstars essexporntube peliculasporno sexfilme darmowy-seks bokepbaru eromanga-a jav-hd'],
        ['ambiguous endings after a known prefix', 'turksikis telefoonseks bolshie-siski ceritangentot videosexarab'],
        ['18 or 69 as a whole number', 'toon18 manhwa-69 18comic-new'],
        ['other scripts', 'порно-видео หนังโป๊ไทย คลิปหลุดฟรี 無料エロ動画 야동'],
    ])('block %s', (_, names) => expect(hostsOf(names).filter(host => !isBlocked(host))).toEqual([]));

    test.each([
        ['help', 'quitporn pornaddictionhelp sexualhealthclinic sexologo sexeducation sexoffenderregistry'],
        ['places', 'essexlive visitsussex middlesexbank newmilford pornichet-tourisme scunthorpe semporna sexten'],
        ['Thai names', 'pornchaisteel siriporn-clinic supapornsilk pornthip chumporntour'],
        ['other names', 'sextonplumbing javier javatpoint tamilfilms hornyak cumberland titsey'],
        ['sizes and numerals', 'xxxlmoda xxxiicongreso unisexsalon sensextoday sextafeira seksjon'],
        ['ordinary words', 'odpornosc fersensporn analytics canalplus quemaduras beslut spornet degerlendirme'],
        [
            'words that run together',
            'kidsexchange newsexpress aeroticket popcornnews whorepresents shoppaints maxvideo',
        ],
        ['words of other languages', 'embotits bdsmoi gamisindonesia safadasht uspornost dowcipki lesexos erotiseis'],
        ['Greek words', 'enimerotiko megaromousikis iatrikosexoplismos lyseisexypnes'],
        ['Baltic and Finnish words', 'klasiski pagaidam eseks desimaalit'],
        ['Slavic words', 'podporni sosiski dlyavsex'],
        ['Malay and Thai words', 'seksyen7 seksan'],
        ['Japanese words', 'jukujoho nakadashika'],
        ['18 or 69 in a year or a mirror number', 'blacktoon183 newtoon69 2018comic 918hub nineteen69'],
        ['server names', 'av01.mail'],
        ['words that open like a brand', 'sharesomething skyprivatejet clothoffice manhwareader kinosalon ebalkan'],
        ['sexual health', 'gaysexualhealth sexinfo incestaware'],
        ['a Thai place', 'หนองปรือ'],
        ['machine-made names', 'd1sexxxb.cloudfront.net'],
    ])('leave %s open', (_, names) => expect(hostsOf(names).filter(isBlocked)).toEqual([]));

    test('the hints never hide a rule', () => {
        const searches = rules.nameRules.map(({ cause, pattern }) => ({ cause, search: new RegExp(pattern) }));
        const withoutHints = host => searches.find(({ search }) => search.test(`.${host}`))?.cause;
        expect(ruleHosts(5000).filter(host => read(host) !== withoutHints(host))).toEqual([]);
    });

    test("Safari's conditions have no alternation, and agree with core", () => {
        const layers = safari.filter(({ cause }) => NAME_CAUSES.includes(cause));
        const patterns = layers.map(({ conditions }) => conditions.flatMap(({ regexFilter }) => regexFilter ?? []));
        expect(patterns.flat().filter(pattern => /[|{]|\(\?/.test(pattern))).toEqual([]);

        const searches = patterns.map(ofLayer => ofLayer.map(pattern => new RegExp(pattern)));
        const inSafari = host =>
            layers.find(
                ({ conditions }, at) =>
                    conditions.some(({ urlFilter }) => urlFilter && `.${host}`.includes(`.${urlFilter.slice(2)}`)) ||
                    searches[at].some(search => search.test(`https://${host}/`)),
            )?.cause;
        expect(ruleHosts(400).filter(host => inSafari(host) !== read(host))).toEqual([]);
    });
});
