import { mock } from 'node:test';
import { Firestore, Query, QuerySnapshot, Transaction, WriteBatch } from 'firebase-admin/firestore';

/** A query that finds nothing is billed as one read. */
const billedReads = (result: unknown): number =>
    result instanceof QuerySnapshot ? Math.max(result.size, 1) : [result].flat().length;

/** The documents that `job` reads and writes in this process. */
export const countOperations = async (job: () => Promise<unknown>): Promise<{ reads: number; writes: number }> => {
    // A single document's `get` goes through `getAll`, and every write through a batch.
    const reading = [
        mock.method(Firestore.prototype, 'getAll'),
        mock.method(Query.prototype, 'get'),
        mock.method(Transaction.prototype, 'get'),
        mock.method(Transaction.prototype, 'getAll'),
    ];
    const writing = (['create', 'set', 'update', 'delete'] as const).map(name =>
        mock.method(WriteBatch.prototype, name),
    );
    try {
        await job();
        const results = await Promise.all(reading.flatMap(spy => spy.mock.calls.map((call): unknown => call.result)));
        return {
            reads: results.map(billedReads).reduce((sum, reads) => sum + reads, 0),
            writes: writing.reduce((sum, spy) => sum + spy.mock.callCount(), 0),
        };
    } finally {
        mock.reset();
    }
};
