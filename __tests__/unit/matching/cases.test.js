import { bundledList } from '../../../src/core/matching/bundledList';
import { createMatcher } from '../../../src/core/matching/matcher';
import cases from '../../fixtures/cases/matching.json';

test.each(cases)('$name', ({ url, rules, blocked, cause, domain }) => {
    const matcher = createMatcher(bundledList, rules);
    expect(matcher.matchUrl(url)).toMatchObject({ blocked, cause, domain });
    expect(matcher.blocksUrl(url)).toBe(blocked);
});
