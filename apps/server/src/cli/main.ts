import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { StartError } from '../platform/start-error';
import { resetAccountCommand } from './account';
import { backupCommand, restoreCommand } from './backup';
import { createClinicCommand } from './clinic';
import { serve } from './serve';

const MORE_HELP = `
Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL, JWT_SECRET, PUBLIC_URL,
SMTP_URL and others, described in docs/running.md.

Exit codes: 0 done, 1 failed, 2 not understood.`;

const program = new Command('ivf-companion')
  .description('The IVF Companion server')
  .version(manifest.version)
  .addHelpText('after', MORE_HELP)
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : 2));

program.command('serve').description('serve the app and its API').action(serve);

program
  .command('clinic')
  .description('manage clinics')
  .command('create')
  .description("create a clinic and print its manager's invite code")
  .requiredOption('--name <name>')
  .requiredOption('--timezone <zone>', 'such as America/New_York')
  .requiredOption('--manager-email <email>')
  .option('--staff-mfa <on|off>', 'whether staff need an authenticator app', 'on')
  .option('--json', 'print JSON')
  .action(createClinicCommand);

program
  .command('account')
  .description('manage accounts')
  .command('reset')
  .description('print a link that resets a password')
  .argument('<email>')
  .option('--lost-authenticator', 'also remove the authenticator app')
  .action(resetAccountCommand);

program
  .command('backup')
  .description('write every record and attachment to a file')
  .argument('<file>')
  .action(backupCommand);

program
  .command('restore')
  .description('fill an empty database from a backup')
  .argument('<file>')
  .action(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exit(1);
}
