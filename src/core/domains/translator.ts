export const TRANSLATOR_DOMAIN = 'translate.goog';

const ENDING = `.${TRANSLATOR_DOMAIN}`;

/**
 * The site behind a Google Translate host; any other host is returned as it is. The translator writes dots as `-` and
 * hyphens as `--`, with the prefix `0-` for `xn--`, and `1-` where the label would otherwise look like punycode.
 */
export const unwrapTranslator = (host: string): string =>
    host.endsWith(ENDING)
        ? host
              .slice(0, -ENDING.length)
              .replace(/^1-(?=..--)/, '')
              .replace(/^0-(?!-)/, 'xn----')
              .replace(/--?/g, hyphens => (hyphens === '-' ? '.' : '-'))
        : host;
