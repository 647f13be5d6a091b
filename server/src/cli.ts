import { Command } from 'commander';
import { commands } from './commands/registry.js';
import { exitWithError } from './utils/errors.js';

// npm runs scripts in the package directory; path arguments are relative to the operator's directory.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('pilcrow').description('Operator commands. Each reads DATABASE_URL.');
for (const command of commands) {
  program.addCommand(command);
}
await program.parseAsync().catch(exitWithError);
