import { choicePattern, type NameRule, spellings } from './nameRules';

export type UrlCondition = { urlFilter: string } | { regexFilter: string; isUrlFilterCaseSensitive: true };

// Together these keep a match inside the host: after the first `//`, before the next `/`, and after any user name.
const BEFORE: Record<NameRule['start'], string> = {
    '': '^[a-z]+://[^/]*',
    '.': '^[a-z]+://([^/]*[.@])?',
    _: '^[a-z]+://([^/]*[-.0-9@])?',
};
const AFTER = '[^/@]*/';

/** The RE2 instructions that fit in Chromium's 2 KB a rule, beside those of BEFORE and AFTER. */
const INSTRUCTION_BUDGET = 80;
const SYMBOL_INSTRUCTIONS: Record<string, number> = { _: 3, '~': 4 };

const instructions = (choices: string[]): number =>
    [...choices.join('|')].reduce((sum, symbol) => sum + (SYMBOL_INSTRUCTIONS[symbol] ?? 1), 0);

const runsWithin = (budget: number, choices: string[]): string[][] => {
    const runs: string[][] = [];
    for (const choice of [...choices].sort()) {
        const roomy = runs.find(run => instructions([...run, choice]) <= budget);
        if (roomy) {
            roomy.push(choice);
        } else {
            runs.push([choice]);
        }
    }
    return runs;
};

/** Cuts the longest list of choices into runs, again and again, until every piece of the rule fits the budget. */
const piecesThatFit = (parts: string[][]): string[][][] => {
    const total = parts.reduce((sum, choices) => sum + instructions(choices), 0);
    if (total <= INSTRUCTION_BUDGET) {
        return [parts];
    }
    const [longest] = parts.filter(choices => choices.length > 1).sort((a, b) => instructions(b) - instructions(a));
    if (!longest) {
        throw new Error(`This name rule is too long for Chromium: ${parts.join('')}`);
    }
    const size = instructions(longest);
    const room = Math.min(size - 1, Math.max(INSTRUCTION_BUDGET - (total - size), INSTRUCTION_BUDGET / 2));
    return runsWithin(room, longest).flatMap(run => piecesThatFit(parts.map(part => (part === longest ? run : part))));
};

const partPattern = (choices: string[]): string => {
    const pattern = choices.map(choicePattern).join('|');
    return choices.length > 1 ? `(?:${pattern})` : pattern;
};

const conditions = ({ start, parts }: NameRule, cut: (parts: string[][]) => string[][][]): UrlCondition[] =>
    // `||` anchors plain text to the start of a label, which spares one of the few regular expressions allowed.
    start === '.' && !/[_~]/.test(parts.join())
        ? spellings(parts).map(text => ({ urlFilter: `||${text}` }))
        : cut(parts).map(piece => ({
              regexFilter: BEFORE[start] + piece.map(partPattern).join('') + AFTER,
              isUrlFilterCaseSensitive: true,
          }));

export const chromiumConditions = (rule: NameRule): UrlCondition[] => conditions(rule, piecesThatFit);

/** WebKit's regular expressions have no alternation, so each spelling is a condition of its own. */
export const safariConditions = (rule: NameRule): UrlCondition[] =>
    conditions(rule, parts => spellings(parts).map(spelling => [[spelling]]));
