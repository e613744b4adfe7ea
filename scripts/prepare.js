// npm runs this after an install, and before each `npx airtest` in a checkout, which must not wait for a build.
import { execSync } from 'node:child_process';

// Only when another project installs this one from git is npm started elsewhere, and that needs the web app too.
const asDependency = !process.env.INIT_CWD?.startsWith(process.cwd());
if (process.env.npm_command !== 'exec')
  execSync(`npm run --silent ${asDependency ? 'build' : 'build:server'}`, { stdio: ['ignore', 2, 2] });
