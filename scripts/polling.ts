import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/** Calls `operation` until it returns without throwing. After `timeoutMs`, rethrows its last error. */
export const retryUntilSuccess = async <Result>(
    operation: () => Result | Promise<Result>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> => {
    const deadline = performance.now() + timeoutMs;
    while (true) {
        try {
            return await operation();
        } catch (error) {
            if (performance.now() > deadline) {
                throw error;
            }
            await sleep(POLL_INTERVAL_MS);
        }
    }
};

/** Returns the first truthy result of `getValue`. Errors are retried, because a page throws while it navigates. */
export const waitUntil = async <Value>(
    getValue: () => Value | Promise<Value>,
    description = String(getValue),
): Promise<NonNullable<Value>> => {
    try {
        return await retryUntilSuccess(async () => {
            const value = await getValue();
            if (!value) {
                throw new Error(`Expected a truthy value, received ${value}`);
            }
            return value;
        });
    } catch (cause) {
        throw new Error(`Timed out after ${DEFAULT_TIMEOUT_MS} ms waiting for ${description}`, { cause });
    }
};
