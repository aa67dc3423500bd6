import { execFile, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const inRepository = (path: string) =>
  fileURLToPath(new URL(`../../../../${path}`, import.meta.url));

export const commandLine = process.env.TEST_BUILT_COMMAND
  ? [process.env.TEST_BUILT_COMMAND]
  : ['--import', 'tsx', inRepository('apps/server/src/cli/main.ts')];

/** Has a suite's workers run the command that ships, which starts four times as fast as its source. */
export function buildCommandForWorkers(): void {
  execSync('npx tsdown', { cwd: inRepository(''), stdio: 'pipe' });
  process.env.TEST_BUILT_COMMAND = inRepository('apps/server/dist/cli/main.mjs');
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line that it has printed. */
  lines: string[];
  /** Stops reading its standard output, as a hung log shipper would. */
  stallLog(): void;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a serving command, such as `['standin', '--port', '0']`, in a process of its own. */
export async function startProcess(
  args: string[],
  env: NodeJS.ProcessEnv = {},
  program = commandLine,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...program, ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  child.once('exit', () => child.stdout.resume());
  const lines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        const address = /ready at (https?:\/\/[\w.]+:\d+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(`The server exited:\n${lines.join('\n')}`)));
  });
  return {
    url,
    pid: child.pid as number,
    lines,
    stallLog: () => void child.stdout.pause(),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      child.kill('SIGCONT');
      await exited;
    },
  };
}

/** Runs a command that ends by itself. */
export function runCommand(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<{ code: number; output: string }> {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...commandLine, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) =>
        resolve({ code: Number(error?.code ?? 0), output: stdout + stderr }),
    );
  });
}
