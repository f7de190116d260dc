// Runs in the page.
const takeOverTime = firstShift => {
    const wall = Date.now;
    let wallShift = Number(sessionStorage.getItem('wallShift') ?? firstShift);
    let monotonic = 0;
    Date.now = () => wall() + wallShift;
    performance.now = () => monotonic;
    window.shiftWallClock = ms => sessionStorage.setItem('wallShift', (wallShift += ms));

    const timers = new Map();
    const clear = window.clearTimeout.bind(window);
    window.clearTimeout = window.clearInterval = id => {
        timers.delete(id);
        clear(id);
    };
    for (const name of ['setTimeout', 'setInterval']) {
        const start = window[name].bind(window);
        window[name] = (job, delay = 0, ...args) => {
            const fire = () => {
                if (name === 'setTimeout') {
                    clearTimeout(id);
                }
                timer.dueAt = monotonic + delay;
                job(...args);
            };
            const timer = { fire, dueAt: monotonic + delay };
            const id = start(fire, delay);
            timers.set(id, timer);
            return id;
        };
    }
    window.passTime = async ms => {
        // What is on screen first gets to read the clock and start its timers.
        await new Promise(resolve => requestIdleCallback(resolve, { timeout: 2000 }));
        window.shiftWallClock(ms);
        monotonic += ms;
        [...timers].forEach(([id, { dueAt, fire }]) => dueAt <= monotonic && timers.has(id) && fire());
    };

    // Taps are a second apart, and the halves of a double tap a tenth, however fast the machine is.
    let tappedAt = 0;
    window.addEventListener('mousedown', ({ detail }) => (tappedAt += detail > 1 ? 100 : 1000), true);
    Object.defineProperty(MouseEvent.prototype, 'timeStamp', { get: () => tappedAt });
};

/** The wall clock runs on by itself and outlasts a restart. The monotonic one, the player's, moves only by `pass`. */
export const installClock = (page, startAt) =>
    page.evaluateOnNewDocument(takeOverTime, startAt === undefined ? 0 : startAt - Date.now());

const setVisibility = (page, state) =>
    page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, state);

export const clockControls = page => ({
    /** Time really passes: both clocks move, and each timer that falls due fires once. */
    pass: ms => page.evaluate(span => window.passTime(span), ms),
    /** The user, or a long absence, moves the wall clock alone. */
    setClock: instant => page.evaluate(target => window.shiftWallClock(target - Date.now()), instant),
    leave: () => setVisibility(page, 'hidden'),
    comeBack: () => setVisibility(page, 'visible'),
});
