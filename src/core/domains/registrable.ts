import { getDomain, getPublicSuffix } from 'tldts';

const REGISTRIES = { extractHostname: false };
const REGISTRIES_AND_HOSTING = { extractHostname: false, allowPrivateDomains: true };

/** The name that someone registered, such as `example.co.uk` or `someone.blogspot.com`. Null for a bare suffix. */
export const registrableDomain = (host: string): string | null =>
    host.startsWith('.') ? null : getDomain(host, REGISTRIES_AND_HOSTING);

/** True for an ending that a registry hands out names under, such as `com` or `co.uk`. */
export const isRegistrySuffix = (name: string): boolean => getPublicSuffix(name, REGISTRIES) === name;
