import type { Envelope, Reply } from './channel';

// Chrome's private-window background cannot message the main one, but both share `storage.session`, and a change
// there wakes the other. A question stays stored until it is answered, so it outlives either side being stopped.
const QUESTION = 'question/';
const ANSWER = 'answer/';

export const relayToMain = (envelope: Envelope): Promise<Reply> =>
    new Promise((resolve, reject) => {
        const { session } = chrome.storage;
        const id = crypto.randomUUID();
        const onChanged = (changes: Record<string, chrome.storage.StorageChange>) => {
            const reply = changes[ANSWER + id]?.newValue as Reply | undefined;
            if (reply) {
                session.onChanged.removeListener(onChanged);
                void session.remove(ANSWER + id);
                resolve(reply);
            }
        };
        session.onChanged.addListener(onChanged);
        session.set({ [QUESTION + id]: envelope }).catch(reject);
    });

export const answerRelayed = (dispatch: (envelope: Envelope) => Promise<Reply>): void => {
    const { session } = chrome.storage;
    const taken = new Set<string>();
    const answer = async (key: string, envelope: unknown) => {
        if (envelope && key.startsWith(QUESTION) && !taken.has(key)) {
            taken.add(key);
            await session.set({ [key.replace(QUESTION, ANSWER)]: await dispatch(envelope as Envelope) });
            await session.remove(key);
        }
    };
    session.onChanged.addListener(changes =>
        Object.entries(changes).forEach(([key, { newValue }]) => answer(key, newValue)),
    );
    void session.get(null).then(stored => Object.entries(stored).forEach(([key, value]) => answer(key, value)));
};
