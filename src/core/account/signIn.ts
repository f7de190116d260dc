import { failedWith } from '../sync/failures';

export type SignInProblem = 'unreachable' | 'refused' | 'linkSpent' | 'wrongEmail' | 'tooManyTries' | 'otherMethod';

export class SignInError extends Error {
    readonly problem: SignInProblem;

    constructor(problem: SignInProblem, options?: ErrorOptions) {
        super(problem, options);
        this.name = 'SignInError';
        this.problem = problem;
    }
}

export const signInProblemOf = (error: unknown): SignInProblem => {
    if (error instanceof SignInError) {
        return error.problem;
    }
    return failedWith(error, 'unreachable') ? 'unreachable' : 'refused';
};

/** Firebase wraps the real link in another, so its parameters may be escaped. */
export const isSignInLink = (url: string): boolean => /mode(=|%3D)signIn/i.test(url) && /oobCode(=|%3D)/i.test(url);

const LONGEST_EMAIL = 254;
const EMAIL = /^[^\s@<>,;]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** The address in what was typed or pasted, such as `Sam <Sam@Mail.example>`, or null if there is none. */
export const readEmail = (typed: string): string | null => {
    const text = typed
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase();
    const email = (/<([^<>]+)>$/.exec(text)?.[1] ?? text).replace(/^mailto:/, '');
    return email.length <= LONGEST_EMAIL && EMAIL.test(email) ? email : null;
};
