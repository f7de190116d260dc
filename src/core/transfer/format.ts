export const EXPORT_FORMAT = 'ebbline-export';
export const EXPORT_VERSION = 1;

/** Every field that holds a time is named `…At`. In a file they are ISO 8601 text, so that people can read them. */
export const mapTimes = (fields: object, convert: (time: unknown) => unknown): Record<string, unknown> =>
    Object.fromEntries(
        Object.entries(fields).map(([name, value]) => [name, name.endsWith('At') ? convert(value) : value]),
    );
