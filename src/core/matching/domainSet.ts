/** Returns a test for whether a host, or any parent domain of it, is among `domains`. */
export const domainSet = (domains: readonly string[]): ((host: string) => boolean) => {
    const names = new Set(domains);
    if (names.size === 0) {
        return () => false;
    }
    return host => {
        let start = 0;
        do {
            if (names.has(host.slice(start))) {
                return true;
            }
            start = host.indexOf('.', start) + 1;
        } while (start > 0);
        return false;
    };
};
