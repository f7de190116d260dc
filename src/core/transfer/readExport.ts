import * as z from 'zod';
import { cleanDomain } from '../domains/clean';
import { syncedRecordSchema } from '../records/schemas';
import type { SyncedRecord } from '../records/types';
import { LIMITS } from '../records/vocabulary';
import { EXPORT_FORMAT, EXPORT_VERSION, mapTimes } from './format';

export const LARGEST_IMPORT_MB = 20;

export type FileProblem = 'notAnExport' | 'damaged' | 'newerVersion' | 'tooManyRules';

interface ExportedRecords {
    records: SyncedRecord[];
    /** The places in the file, counted from 1, of records that are not valid. */
    unreadable: number[];
}

// Without its offset, a time would mean something else on every phone.
const isoTime = z.iso.datetime({ offset: true }).transform(text => Date.parse(text));

const fromIso = (time: unknown) => isoTime.safeParse(time).data;

const readRecord = (value: unknown): SyncedRecord | undefined => {
    const fields = mapTimes(Object(value), fromIso);
    delete fields.userId;
    const record = syncedRecordSchema.safeParse(fields).data;
    if (record?.type !== 'rule') {
        return record;
    }
    // A rule that the editor would refuse, such as allowing all of `co.uk`, does not get in this way either.
    const cleaned = cleanDomain(record.domain);
    return cleaned.ok ? { ...record, id: cleaned.domain, domain: cleaned.domain } : undefined;
};

const parse = (text: string): Record<string, unknown> | null => {
    try {
        // Trimming also drops a byte-order mark.
        return Object(JSON.parse(text.trim()));
    } catch {
        return null;
    }
};

/** Takes only the records: who the file belonged to, and whether they had Pro, is ignored. */
export const readExport = (text: string): ExportedRecords | { problem: FileProblem } => {
    const file = parse(text);
    if (file?.format !== EXPORT_FORMAT) {
        return { problem: !file && text.includes(EXPORT_FORMAT) ? 'damaged' : 'notAnExport' };
    }
    if (Number(file.version) > EXPORT_VERSION) {
        return { problem: 'newerVersion' };
    }
    if (file.version !== EXPORT_VERSION || !Array.isArray(file.records)) {
        return { problem: 'damaged' };
    }
    if (file.records.filter(entry => entry?.type === 'rule' && !entry.deleted).length > LIMITS.rules) {
        return { problem: 'tooManyRules' };
    }
    const read = file.records.map(readRecord);
    return {
        records: read.filter(record => record !== undefined),
        unreadable: read.flatMap((record, index) => (record ? [] : [index + 1])),
    };
};
