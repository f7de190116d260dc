import { sign } from 'node:crypto';

const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');

export const signJwt = (header: { alg: 'ES256' | 'RS256'; kid: string }, claims: object, key: string): string => {
    const body = `${encode({ ...header, typ: 'JWT' })}.${encode(claims)}`;
    return `${body}.${sign('sha256', Buffer.from(body), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
};

/** Checks no signature: only for a token whose origin is already known. */
export const claimsOf = (token: string): unknown =>
    JSON.parse(Buffer.from(token.split('.')[1] ?? '', 'base64url').toString());
