// npm runs this after every install here. A build is needed only when it is making a package:
// for `npm pack` and `npm publish`, or in its own scratch clone when installing from a git URL.
import { execSync } from 'node:child_process'

const isPackaging =
  ['pack', 'publish'].includes(process.env.npm_command) || '_PACOTE_NO_PREPARE_' in process.env
if (isPackaging)
  execSync('npm run --silent build', { stdio: ['ignore', process.stderr, process.stderr] })
