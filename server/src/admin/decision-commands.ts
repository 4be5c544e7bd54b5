import { idSchema } from '@sonbit/contract/common';
import { createTextSchema } from '@sonbit/contract/text';
import type { Command } from 'commander';
import { stringify as stringifyYaml } from 'yaml';
import * as z from 'zod';
import { MODULES } from '../modules';
import type { DecisionKind } from '../modules/decision-kind';
import { type CommandContext, CommandError } from './command-context';

const DECISION_KINDS = MODULES.flatMap((module) => module.decisionKinds ?? []);
const KIND_NAMES = DECISION_KINDS.map(({ name }) => name).join(', ');
const reasonSchema = createTextSchema({ min: 1, max: 500 });

function parseKind(argument: string): DecisionKind {
  const kind = DECISION_KINDS.find(({ name }) => argument === name || argument === `${name}s`);
  if (!kind) throw new CommandError(`Unknown kind "${argument}". Use one of: ${KIND_NAMES}`);
  return kind;
}

function parseArgument<Value>(name: string, schema: z.ZodType<Value>, argument: string): Value {
  const result = schema.safeParse(argument);
  if (!result.success) throw new CommandError(`Invalid ${name}: ${result.error.issues[0]?.message}`);
  return result.data;
}

const parseId = (argument: string): string => parseArgument('id', idSchema, argument);
const parseReason = (argument: string): string => parseArgument('reason', reasonSchema, argument);

export function addDecisionCommands(program: Command, { getAppContext, console }: CommandContext): void {
  program
    .command('list')
    .description('list what waits for a decision')
    .argument('<kind>', KIND_NAMES, parseKind)
    .option('--json', 'print JSON')
    .action(async (kind: DecisionKind, { json }: { json?: boolean }) => {
      const rows = await kind.listPending(await getAppContext());
      if (json) console.log(JSON.stringify(rows, null, 2));
      else if (rows.length === 0) console.log('Nothing waits for a decision.');
      else console.table(rows);
    });

  program
    .command('show')
    .description('print what a decision needs')
    .argument('<kind>', KIND_NAMES, parseKind)
    .argument('<id>', 'an id from list', parseId)
    .option('--json', 'print JSON')
    .action(async (kind: DecisionKind, id: string, { json }: { json?: boolean }) => {
      const details = await kind.getDetails(await getAppContext(), id);
      console.log(json ? JSON.stringify(details, null, 2) : stringifyYaml(details).trimEnd());
    });

  program
    .command('decide')
    .description('change a status and alert the person')
    .argument('<kind>', KIND_NAMES, parseKind)
    .argument('<id>', 'an id from list', parseId)
    .argument('<status>')
    .option('--reason <text>', 'shown to the person', parseReason)
    .action(
      async (kind: DecisionKind, id: string, statusArgument: string, { reason }: { reason?: string }) => {
        const status = parseArgument('status', z.enum(kind.statuses), statusArgument);
        await kind.applyDecision(await getAppContext(), { id, status, reason });
        console.log(`${kind.name} ${id}: ${status}`);
      },
    );
}
