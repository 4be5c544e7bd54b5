import { decisionReasonSchema } from '@sonbit/contract/admin';
import { idSchema } from '@sonbit/contract/common';
import { MAX_PAGE_SIZE } from '@sonbit/contract/pagination';
import type { Command } from 'commander';
import { stringify as stringifyYaml } from 'yaml';
import type { AppContext } from '../../context';
import { keySchema } from '../../import/field-schemas';
import { SYSTEM_ACTOR } from '../../modules/auth/actor';
import type { DecisionKind } from '../../modules/decision-kind';
import {
  DECISION_KINDS,
  decideRequests,
  getRequest,
  listRequests,
  type RequestFilter,
} from '../services/decisions';
import { type CommandContext, CommandError } from './command-context';
import { formatRequest, formatTableRow } from './format-request';
import { parseArgument } from './parse-argument';

const KIND_NAMES = DECISION_KINDS.map(({ name }) => name).join(', ');

function parseKind(argument: string): DecisionKind {
  const kind = DECISION_KINDS.find(({ name }) => argument === name || argument === `${name}s`);
  if (!kind) throw new CommandError(`Unknown kind "${argument}". Use one of: ${KIND_NAMES}`);
  return kind;
}

const parseId = (argument: string): string => parseArgument('id', idSchema, argument);
const parseIds = (argument: string): string[] => argument.split(',').map((id) => parseId(id.trim()));
const parseKey = (argument: string): string => parseArgument('key', keySchema, argument);
const parseReason = (argument: string): string => parseArgument('reason', decisionReasonSchema, argument);

async function listAllRequests(context: AppContext, filter: RequestFilter): Promise<object[]> {
  const requests: object[] = [];
  let cursor: string | undefined;
  do {
    const page = await listRequests(context, SYSTEM_ACTOR, { ...filter, cursor, limit: MAX_PAGE_SIZE });
    requests.push(...page.items.map((request) => formatRequest(context.settings, request)));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return requests;
}

export function addDecisionCommands(program: Command, { getAppContext, console }: CommandContext): void {
  program
    .command('list')
    .description('list what waits for a decision')
    .argument('<kind>', KIND_NAMES, parseKind)
    .option('--program <key>', 'list every booking of this program instead', parseKey)
    .option('--json', 'print JSON')
    .action(
      async (kind: DecisionKind, { json, program: programKey }: { json?: boolean; program?: string }) => {
        const rows = await listAllRequests(await getAppContext(), { kind, programKey });
        if (json) console.log(JSON.stringify(rows, null, 2));
        else if (rows.length === 0)
          console.log(programKey ? 'The program has no bookings.' : 'Nothing waits for a decision.');
        else console.table(rows.map(formatTableRow));
      },
    );

  program
    .command('show')
    .description('print what a decision needs')
    .argument('<kind>', KIND_NAMES, parseKind)
    .argument('<id>', 'an id from list', parseId)
    .option('--json', 'print JSON')
    .action(async (kind: DecisionKind, id: string, { json }: { json?: boolean }) => {
      const context = await getAppContext();
      const details = formatRequest(context.settings, await getRequest(context, SYSTEM_ACTOR, { kind, id }));
      console.log(json ? JSON.stringify(details, null, 2) : stringifyYaml(details).trimEnd());
    });

  program
    .command('decide')
    .description('change a status and alert the person')
    .argument('<kind>', KIND_NAMES, parseKind)
    .argument('<ids>', 'an id from list, or several with commas between them', parseIds)
    .argument('<status>')
    .option('--reason <text>', 'shown to the person', parseReason)
    .action(async (kind: DecisionKind, ids: string[], status: string, { reason }: { reason?: string }) => {
      await decideRequests(await getAppContext(), SYSTEM_ACTOR, { kind, ids, status, reason });
      for (const id of new Set(ids)) console.log(`${kind.name} ${id}: ${status}`);
    });
}
