import type { AppContext } from '../../context';

export interface CommandContext {
  /** Connects and migrates on first use, so that `--help` needs no settings. */
  getAppContext(): Promise<AppContext>;
  /** `log` carries results and `error` carries diagnostics. */
  console: Console;
  /** The base directory of relative path arguments. */
  workingDirectory: string;
}

/** A failure caused by the command's input. */
export class CommandError extends Error {}
