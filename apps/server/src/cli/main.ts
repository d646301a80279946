import { program } from 'commander'
import { version } from '../../../../package.json'
import { readConfig } from '../config'
import { explainFault } from './explain-fault'

// Each command loads only what it needs.
program.name('carpool').description('The Carpool Organizer server').version(version)

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve')).serve(readConfig()))

program
  .command('reset-link <email>')
  .description("print a link that resets someone's password")
  .action(async (email) => (await import('./accounts')).resetLink(email))

program
  .command('sign-out [email]')
  .description("end someone's sign-ins, on every device")
  .option('--everyone', "end everyone's")
  .action(async (email, options) => (await import('./accounts')).signOut(email, options))

program
  .command('remove-second-factor <email>')
  .description('turn off two-step sign-in for someone who has lost their codes, and sign them out')
  .action(async (email) => (await import('./accounts')).removeSecondFactor(email))

program
  .command('backup <file>')
  .description('copy the database into one file, even while it is serving')
  .action(async (file) => (await import('./backup')).backupCommand(file))

program
  .command('restore <file>')
  .description('fill an empty database from a backup, and sign everyone out')
  .option(
    '--planned-move',
    'keep sign-ins, links and codes: the backup was made after the old server stopped',
  )
  .action(async (file, options) => (await import('./backup')).restoreCommand(file, options))

const geo = program.command('geo').description('addresses and roads')
geo
  .command('import <file>')
  .description('build the address index and the road data from an .osm.pbf extract')
  .action(async (file) => (await import('./geo')).geoImport(file))
geo
  .command('search <text...>')
  .description("print the app's place search as JSON, best first")
  .option('--near <lat,lng>', 'prefer places near this point')
  .action(async (words, options) => (await import('./geo')).geoSearch(words, options))

program
  .command('calendar')
  .description('schedules from elsewhere')
  .command('read <file>')
  .description('print the events that an import would see in an ICS or CSV file, as JSON')
  .requiredOption('--from <date>', 'the first day, like 2027-03-01')
  .requiredOption('--to <date>', 'the day after the last')
  .requiredOption('--zone <zone>', 'the zone of times that name none, like Europe/London')
  .option('--dates <order>', 'day-first or month-first, for a sheet that could be either')
  .action(async (file, options) => (await import('./calendar')).calendarRead(file, options))

// Whatever the server writes is for its own user alone.
process.umask(0o077)

await program.parseAsync().catch((error) => {
  const explanation = explainFault(error)
  if (explanation === undefined) throw error
  console.error(explanation)
  process.exit(1)
})
