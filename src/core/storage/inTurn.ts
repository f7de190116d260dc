type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another. A job that fails does not stop those behind it. */
export const createInTurn = (): InTurn => {
    let last: Promise<unknown> = Promise.resolve();
    return job => {
        const result = last.then(job);
        last = result.catch(() => undefined);
        return result;
    };
};
