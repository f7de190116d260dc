/** Gives the page clocks that run on by themselves and can also be moved. The wall clock outlasts a restart. */
export const installClock = (page, startAt) =>
    page.evaluateOnNewDocument(
        firstShift => {
            const wall = Date.now;
            let monotonic = performance.now.bind(performance);
            let wallShift = Number(sessionStorage.getItem('wallShift') ?? firstShift);
            let monotonicShift = 0;
            Date.now = () => wall() + wallShift;
            performance.now = () => monotonic() + monotonicShift;
            window.holdTime = () => {
                const held = monotonic();
                monotonic = () => held;
            };
            window.shiftClocks = (wallMs, monotonicMs) => {
                wallShift += wallMs;
                monotonicShift += monotonicMs;
                sessionStorage.setItem('wallShift', wallShift);
            };
        },
        startAt === undefined ? 0 : startAt - Date.now(),
    );

const setVisibility = (page, state) =>
    page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, state);

export const clockControls = page => ({
    /** Time really passes: both clocks move. */
    pass: ms => page.evaluate(shift => window.shiftClocks(shift, shift), ms),
    /** From now on the monotonic clock moves only by `pass`. */
    holdTime: () => page.evaluate(() => window.holdTime()),
    /** The user, or a long absence, moves the wall clock alone. */
    setClock: instant => page.evaluate(target => window.shiftClocks(target - Date.now(), 0), instant),
    leave: () => setVisibility(page, 'hidden'),
    comeBack: () => setVisibility(page, 'visible'),
});
