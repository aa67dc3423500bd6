// npm runs this when it packs, when it installs from a git URL, and after a contributor's own
// install. Only the first two need the build.
import { execSync } from 'node:child_process';

const { npm_command: command, INIT_CWD: calledFrom = '' } = process.env;
if (command === 'pack' || !calledFrom.startsWith(process.cwd())) {
  // `npm pack` prints the tarball's name on standard output, so progress goes to standard error.
  execSync('npm run build', { stdio: ['ignore', process.stderr, process.stderr] });
}
