import { existsSync, readFileSync } from 'node:fs';

/** The id of npm: our parent, or on Linux the parent of the shell that npm ran us in. */
function npmProcess(): number {
  const stat = `/proc/${process.ppid}/stat`;
  const viaShell = existsSync(stat) && /\(sh\) \S (\d+)/.exec(readFileSync(stat, 'utf8'));
  return viaShell ? Number(viaShell[1]) : process.ppid;
}

/** Runs a server command in this process, with the arguments that npm passed on. */
export async function runServer(command: 'demo' | 'standin'): Promise<void> {
  // A signal sent to npm gets no further than its shell, so we stop when npm goes.
  const npm = npmProcess();
  const watch = setInterval(() => {
    if (npmProcess() === npm) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();

  process.argv.splice(2, 0, command);
  await import('../apps/server/src/cli/main');
}
