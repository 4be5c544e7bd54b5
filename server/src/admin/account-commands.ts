import type { Command } from 'commander';
import type { AppContext } from '../context';
import {
  type AccountIdentity,
  disableAccount,
  enableAccount,
  findAccountBySubject,
  resetToTemporaryPassword,
} from '../modules/auth/account-administration';
import { type CommandContext, CommandError } from './command-context';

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
    action: (context: AppContext, account: AccountIdentity) => Promise<void>,
  ): void {
    accountCommand
      .command(name)
      .description(description)
      .argument('<who>', 'an e-mail address, or organization/staffId', normalizeSubject)
      .action(async (authSubject: string) => {
        const context = await getAppContext();
        const account = await findAccountBySubject(context.db, authSubject);
        if (!account)
          throw new CommandError(
            `Unknown account "${authSubject}". Give an e-mail address, or organization/staffId.`,
          );
        await action(context, account);
      });
  }

  addSubcommand(
    'reset-password',
    'sign the account out and print a temporary password',
    async (context, account) => {
      const password = await resetToTemporaryPassword(context, account);
      console.log(`Temporary password for ${account.authSubject}, shown once:\n${password}`);
    },
  );

  addSubcommand('disable', 'sign the account out and refuse its sign-ins', async ({ db }, account) => {
    await disableAccount(db, account.id);
    console.log(`${account.authSubject}: disabled`);
  });

  addSubcommand('enable', 'let a disabled account sign in again', async ({ db }, account) => {
    await enableAccount(db, account.id);
    console.log(`${account.authSubject}: enabled`);
  });
}
