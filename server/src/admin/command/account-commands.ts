import type { Command } from 'commander';
import type { AppContext } from '../../context';
import { SYSTEM_ACTOR } from '../../modules/auth/actor';
import { disableAccount, enableAccount, resetToTemporaryPassword } from '../services/accounts';
import type { CommandContext } from './command-context';

/** Like sign-in, ignores letter case, character width and the outer spaces of each part. */
function normalizeSubject(who: string): string {
  return who
    .trim()
    .replace(/\s*\/\s*/, '/')
    .normalize('NFKC')
    .toLowerCase();
}

export function addAccountCommands(program: Command, { getAppContext, console }: CommandContext): void {
  const accountCommand = program
    .command('account')
    .description('reset a password, or disable or enable an account');

  function addSubcommand(
    name: string,
    description: string,
    action: (context: AppContext, authSubject: string) => Promise<void>,
  ): void {
    accountCommand
      .command(name)
      .description(description)
      .argument('<who>', 'an e-mail address, or organization/staffId', normalizeSubject)
      .action(async (authSubject: string) => action(await getAppContext(), authSubject));
  }

  addSubcommand(
    'reset-password',
    'sign the account out and print a temporary password',
    async (context, authSubject) => {
      const password = await resetToTemporaryPassword(context, SYSTEM_ACTOR, { authSubject });
      console.log(`Temporary password for ${authSubject}, shown once:\n${password}`);
    },
  );

  addSubcommand('disable', 'sign the account out and refuse its sign-ins', async (context, authSubject) => {
    await disableAccount(context, SYSTEM_ACTOR, { authSubject });
    console.log(`${authSubject}: disabled`);
  });

  addSubcommand('enable', 'let a disabled account sign in again', async (context, authSubject) => {
    await enableAccount(context, SYSTEM_ACTOR, { authSubject });
    console.log(`${authSubject}: enabled`);
  });
}
