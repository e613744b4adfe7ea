import { Command } from 'commander';
import { description, version } from '../../../../package.json';

/** Each command's code loads only when it runs, so that a quick command starts quickly. */
export const program = new Command('airtest').description(description).version(version).showHelpAfterError();

program
  .command('serve')
  .description('Serve the app and the API on PORT, with data in AIRTEST_DATA or DATABASE_URL')
  .action(async () => (await import('./commands/serve')).serve());

program
  .command('consultancy')
  .description('Manage the consultancies on this server')
  .command('add')
  .description('Add a consultancy and its admin. The password comes from AIRTEST_PASSWORD or a prompt')
  .requiredOption('--name <name>', "the consultancy's name")
  .requiredOption('--email <address>', "the admin's e-mail address")
  .option('--admin-name <name>', "the admin's name", 'Administrator')
  .option('--sample-data', 'add a finalised test of each type and some open jobs')
  .action(async (options) => (await import('./commands/consultancy-add')).consultancyAdd(options));

program
  .command('password')
  .description('Manage passwords')
  .command('reset')
  .description("Set a user's password, such as a locked-out admin's, from AIRTEST_PASSWORD or a prompt")
  .requiredOption('--email <address>', "the user's e-mail address")
  .action(async (options) => (await import('./commands/password-reset')).passwordReset(options));

program
  .command('calc')
  .description('Work out results from a CSV or Excel sheet of counts')
  .argument('<file>', 'columns: sample, flowStart, flowEnd, minutes, fibres, fields, filterDiamMm, graticuleDiamUm')
  .option('--method <method>', 'hsg248 or fixedLimit', 'hsg248')
  .option('--json', 'print an array of results')
  .action(async (file, options) => (await import('./commands/calc')).calc(file, options));

program
  .command('verify')
  .description(
    'Exit 0 only if this server holds a certificate with these exact bytes, in force, whose results recompute',
  )
  .argument('<file>', "a certificate's PDF")
  .action(async (file) => (await import('./commands/verify')).verify(file));

program
  .command('backup')
  .description('Save the database and every file. The server may be running')
  .argument('<file>', 'the tar file to write')
  .action(async (file) => (await import('./commands/backup')).backup(file));

program
  .command('restore')
  .description("Replace the records with a backup's, keeping a copy of what is replaced, and sign everyone out")
  .argument('<file>', 'a file made by backup')
  .action(async (file) => (await import('./commands/restore')).restore(file));

program
  .command('equipment')
  .description('Manage the equipment register')
  .command('import')
  .description('Add or update equipment from a CSV or Excel file: all of its rows or none')
  .argument('<file>', 'columns: ref, kind, value, calibratedUntil')
  .option('--dry-run', 'check the file and save nothing')
  .option('--json', 'print an array of the items')
  .option('--consultancy <name>', 'its name or id, on a server that holds several')
  .action(async (file, options) => (await import('./commands/equipment-import')).equipmentImport(file, options));

program
  .command('export')
  .description('Write every issued certificate as a PDF, the records as CSV, and the photos')
  .argument('<dir>', 'the folder to write into')
  .option('--consultancy <name>', 'its name or id, to export one of several')
  .action(async (dir, options) => (await import('./commands/export')).exportAll(dir, options));
