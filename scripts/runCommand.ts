import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fromRoot } from './paths';

/** Runs a script's main function, and turns a failure into one line and a failing exit code. */
export const runCommand = async (command: () => void | Promise<void>): Promise<void> => {
    try {
        await command();
    } catch (error) {
        console.error((error as Error).message);
        process.exitCode = 1;
    }
};

/** Runs a command line in the project's root, and rejects if it fails. */
export const runStep = async (commandLine: string, env: Record<string, string> = {}): Promise<void> => {
    const step = spawn(commandLine, {
        cwd: fromRoot(),
        env: { ...process.env, ...env },
        shell: true,
        stdio: 'inherit',
    });
    const [code] = await once(step, 'exit');
    if (code !== 0) {
        throw new Error(`Failed: ${commandLine}`);
    }
};
