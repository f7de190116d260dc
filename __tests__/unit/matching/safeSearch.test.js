import { safeSearchUrl } from '../../../src/core/matching/safeSearch';

test.each([
    ['https://www.google.com/search?q=a', 'https://www.google.com/search?q=a&safe=active'],
    ['https://www.google.co.za/search?safe=off&q=a#top', 'https://www.google.co.za/search?q=a&safe=active#top'],
    ['https://google.de/search?safe=active&q=a&safe=off', 'https://google.de/search?q=a&safe=active'],
    ['https://www.bing.com/images/search?q=a&adlt=off', 'https://www.bing.com/images/search?q=a&adlt=strict'],
    ['https://duckduckgo.com/?t=h&q=a', 'https://duckduckgo.com/?t=h&q=a&kp=1'],
    ['https://html.duckduckgo.com/html/?q=a&kp=-2', 'https://html.duckduckgo.com/html/?q=a&kp=1'],
])('%s is rewritten once', (url, safe) => {
    expect(safeSearchUrl(url)).toBe(safe);
    expect(safeSearchUrl(safe)).toBeNull();
});

test.each([
    'https://www.google.com/maps?q=a',
    'https://drive.google.com/search?q=a',
    'https://google.news.example/search?q=a',
    'https://plumbing.com/search?q=a',
    'https://duckduckgo.com/settings',
])('%s is left alone', url => expect(safeSearchUrl(url)).toBeNull());
