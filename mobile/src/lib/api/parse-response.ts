import type * as z from 'zod';

type Path = PropertyKey[];

/** Returns the path of the innermost array item that contains `path`, if there is one. */
function listItemPaths(path: Path): Path[] {
  const itemDepth = path.findLastIndex((key) => typeof key === 'number') + 1;
  return itemDepth > 0 ? [path.slice(0, itemDepth)] : [];
}

/** Returns the paths to omit when `issue` reports a record key, an enum value or a union variant that is unknown. */
function listUnknownPaths(issue: z.core.$ZodIssue): Path[] {
  switch (issue.code) {
    case 'unrecognized_keys':
      return issue.keys.map((key) => [...issue.path, key]);
    case 'invalid_key':
      return [issue.path];
    case 'invalid_value':
      return listItemPaths(issue.path);
    case 'invalid_union':
      return issue.discriminator ? listItemPaths(issue.path) : [];
    default:
      return [];
  }
}

function omitPaths(value: unknown, paths: Path[]): unknown {
  if (paths.length === 0 || typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).flatMap(([key, child]) => {
    const childPaths = paths.filter(([firstKey]) => String(firstKey) === key).map((path) => path.slice(1));
    const isOmitted = childPaths.some((path) => path.length === 0);
    return isOmitted ? [] : [[key, omitPaths(child, childPaths)] as const];
  });
  return Array.isArray(value) ? entries.map(([, item]) => item) : Object.fromEntries(entries);
}

/**
 * Parses a response that may come from a newer server. Unknown fields, unknown record keys and array items of
 * an unknown kind are omitted. Any other mismatch fails.
 */
export function parseResponse<Data>(schema: z.ZodType<Data>, body: unknown): z.ZodSafeParseResult<Data> {
  const result = schema.safeParse(body);
  if (result.success) return result;
  return schema.safeParse(omitPaths(body, result.error.issues.flatMap(listUnknownPaths)));
}
