/*
 * A shift-and search over overlapping runs of three characters. A run has one bit for each place where it stands in some
 * hint. Hints of each length have a lane of places to themselves: one for three characters, up to four for six.
 */
export const SHORTEST_HINT = 3;
export const LONGEST_HINT = 6;
const LANE_STARTS = [0, 1, 3, 6];
const FIRST_PLACES = 0b0001_001_01_1;
const LAST_PLACES = 0b1000_100_10_1;

const RUNS = 1 << 15;
const LETTER_A = 97;

// Five bits a letter. Dots, hyphens and digits all read as zero, as does the start of the host.
const nextRun = (run: number, code: number): number => ((run << 5) | (code < LETTER_A ? 0 : code & 31)) & (RUNS - 1);

/** Returns a test, at one lookup a character, that passes every host that holds one of the hints and few others. */
export const hintFilter = (hints: readonly string[]): ((host: string) => boolean) => {
    const placesOf = new Uint16Array(RUNS);
    for (const hint of hints) {
        let place = 1 << (LANE_STARTS[hint.length - SHORTEST_HINT] ?? 0);
        let run = nextRun(nextRun(0, hint.charCodeAt(0)), hint.charCodeAt(1));
        for (let at = 2; at < hint.length; at++, place <<= 1) {
            run = nextRun(run, hint.charCodeAt(at));
            placesOf[run] = (placesOf[run] ?? 0) | place;
        }
    }

    return host => {
        for (let at = 0, run = 0, reached = 0; at < host.length; at++) {
            run = nextRun(run, host.charCodeAt(at));
            reached = ((reached << 1) | FIRST_PLACES) & (placesOf[run] ?? 0);
            if (reached & LAST_PLACES) {
                return true;
            }
        }
        return false;
    };
};
