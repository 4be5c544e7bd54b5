import type * as z from 'zod';
import { CommandError } from './command-context';

export function parseArgument<Value>(name: string, schema: z.ZodType<Value>, argument: string): Value {
  const result = schema.safeParse(argument);
  if (!result.success) throw new CommandError(`Invalid ${name}: ${result.error.issues[0]?.message}`);
  return result.data;
}
