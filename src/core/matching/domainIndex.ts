/*
 * A set of domains as little-endian 32-bit words, read in place:
 *
 *   magic, version, bucket count B, domain count N, B + 1 bucket starts, N fingerprints
 *
 * A name has two hashes: one picks its bucket and the other is its fingerprint. Both run from the last character to the
 * first, so one pass over a host meets the hashes of all its parent domains.
 */
const MAGIC = 0x4c424245; // "EBBL"
const VERSION = 1;
const HEADER_WORDS = 4;
const DOMAINS_PER_BUCKET = 4;
const SEED = 0x811c9dc5 | 0;
const DOT = 46;

const nextBucketHash = (hash: number, code: number): number => Math.imul(hash ^ code, 0x01000193);

const nextFingerprint = (hash: number, code: number): number => {
    const mixed = Math.imul(hash ^ code, 0x5bd1e995);
    return mixed ^ (mixed >>> 15);
};

const bucketOf = (hash: number, bucketCount: number): number => (hash >>> 1) % bucketCount;

const hashOf = (domain: string, next: (hash: number, code: number) => number): number => {
    let hash = SEED;
    for (let at = domain.length - 1; at >= 0; at--) {
        hash = next(hash, domain.charCodeAt(at));
    }
    return hash;
};

export const buildDomainIndex = (domains: readonly string[]): ArrayBuffer => {
    const bucketCount = Math.floor(domains.length / DOMAINS_PER_BUCKET) | 1;
    const buckets = Array.from({ length: bucketCount }, (): number[] => []);
    for (const domain of domains) {
        buckets[bucketOf(hashOf(domain, nextBucketHash), bucketCount)]?.push(hashOf(domain, nextFingerprint));
    }

    const firstFingerprint = HEADER_WORDS + bucketCount + 1;
    const words = new Int32Array(firstFingerprint + domains.length);
    words.set([MAGIC, VERSION, bucketCount, domains.length]);
    let written = 0;
    buckets.forEach((fingerprints, bucket) => {
        words.set(fingerprints, firstFingerprint + written);
        written += fingerprints.length;
        words[HEADER_WORDS + bucket + 1] = written;
    });
    return words.buffer;
};

/** Returns a test for whether a host, or any parent domain of it, is in the index. */
export const openDomainIndex = (index: ArrayBuffer): ((host: string) => boolean) => {
    const words = new Int32Array(index, 0, index.byteLength >>> 2);
    const [magic, version, bucketCount = 0, domainCount = 0] = words;
    const firstFingerprint = HEADER_WORDS + bucketCount + 1;
    if (magic !== MAGIC || version !== VERSION || words.length !== firstFingerprint + domainCount) {
        throw new Error('The block list index is damaged or of another version.');
    }
    const starts = words.subarray(HEADER_WORDS, firstFingerprint);
    const fingerprints = words.subarray(firstFingerprint);

    const holds = (bucket: number, fingerprint: number): boolean => {
        for (let at = starts[bucket] ?? 0, end = starts[bucket + 1] ?? 0; at < end; at++) {
            if (fingerprints[at] === fingerprint) {
                return true;
            }
        }
        return false;
    };

    return host => {
        let bucketHash = SEED;
        let fingerprint = SEED;
        for (let at = host.length - 1; at >= 0; at--) {
            const code = host.charCodeAt(at);
            bucketHash = nextBucketHash(bucketHash, code);
            fingerprint = nextFingerprint(fingerprint, code);
            const startsLabel = at === 0 || host.charCodeAt(at - 1) === DOT;
            if (startsLabel && holds(bucketOf(bucketHash, bucketCount), fingerprint)) {
                return true;
            }
        }
        return false;
    };
};
