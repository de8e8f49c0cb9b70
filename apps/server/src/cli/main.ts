import { Command } from 'commander';
import { StartError } from '../platform/start-error';
import { createClinicCommand } from './clinic';
import { serve } from './serve';

const program = new Command('ivf-companion').description('The IVF Companion server');

program.command('serve').description('serve the app and its API').action(serve);

program
  .command('clinic')
  .description('manage clinics')
  .command('create')
  .description("create a clinic and print its manager's invite code")
  .requiredOption('--name <name>')
  .requiredOption('--timezone <zone>', 'such as America/New_York')
  .requiredOption('--manager-email <email>')
  .option('--staff-mfa <off>', 'only "off": staff sign in with a password')
  .option('--json', 'print JSON')
  .action(createClinicCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  program.error(error.message);
}
