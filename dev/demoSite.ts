/** A harmless site that the dev entries block. Browsers resolve every name under `.localhost` to this machine. */
export const DEMO_SITE_DOMAIN = 'demo-site.localhost';
export const DEMO_SITE_PORT = 5174;
export const DEMO_SITE_URL = `http://${DEMO_SITE_DOMAIN}:${DEMO_SITE_PORT}/`;
