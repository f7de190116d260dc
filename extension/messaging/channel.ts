/** A channel's messages, each written as a function from its input to its answer. Both travel as JSON. */
export type Messages<Api> = { [Name in keyof Api]: (input: never) => unknown };

export type Ask<Api extends Messages<Api>> = <Name extends keyof Api & string>(
    message: Name,
    ...input: Parameters<Api[Name]>
) => Promise<ReturnType<Api[Name]>>;

export interface Channel<Api extends Messages<Api>> {
    name: string;
    /** From a page to the background. A message is sent again if the background stops before it answers. */
    ask: Ask<Api>;
}

export interface Envelope {
    channel: string;
    message: string;
    input?: unknown;
}

export type Reply = { value?: unknown; error?: string };

const ATTEMPTS = 4;
const PAUSE_MS = 100;

const sendToBackground = async (envelope: Envelope, attempt = 1): Promise<Reply> => {
    const reply = await chrome.runtime.sendMessage<Envelope, Reply | undefined>(envelope).catch(() => undefined);
    if (reply || attempt === ATTEMPTS) {
        return reply ?? { error: 'The background did not answer.' };
    }
    await new Promise(resolve => setTimeout(resolve, attempt * PAUSE_MS));
    return sendToBackground(envelope, attempt + 1);
};

export const askThrough =
    <Api extends Messages<Api>>(channel: string, send: (envelope: Envelope) => Promise<Reply>): Ask<Api> =>
    async (message, ...[input]) => {
        const { value, error } = await send({ channel, message, input });
        if (error !== undefined) {
            throw new Error(error);
        }
        return value as never;
    };

export const createChannel = <Api extends Messages<Api>>(name: string): Channel<Api> => ({
    name,
    ask: askThrough(name, sendToBackground),
});
