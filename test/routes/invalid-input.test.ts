import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpOwners, toEndpoint } from './owners';
import { buildRequest, ROUTE_TABLE } from './route-table';

const SEED = 20270108;
const VALUES_PER_FIELD = 14;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

const ALWAYS_SENT_VALUES = ['', 'a\0b', 'x'.repeat(6000), 2 ** 31];
const INVALID_VALUES = [
  ...[
    null,
    true,
    -1,
    0.5,
    1e300,
    Number.MAX_SAFE_INTEGER,
    [],
    [[]],
    [2 ** 31],
    ['\0'],
    {},
    { [UNKNOWN_ID]: '\0' },
  ],
  ...[' ', '%', '\\', "' or 1=1 --", '😀', 'constructor', 'not-an-id', UNKNOWN_ID, `/files/${UNKNOWN_ID}`],
  ...['0000-01-01', '2999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:59'],
];
const INVALID_CURSORS = ['\0', '0000-01-01', '2027-01-01T00:00:00+23:59', 2 ** 40, 0.5, null, {}].flatMap(
  (value) =>
    [
      [value, UNKNOWN_ID],
      ['2027-01-01', value],
      [value, value, UNKNOWN_ID],
      [true, value, UNKNOWN_ID],
    ].map(encodeCursor),
);

const { server, owners } = setUpOwners();

/** Returns `[requestPart, fieldName]` for each input that the OpenAPI document declares for `route`. */
function listFields(route) {
  const { method, path } = toEndpoint(route);
  const operation = server.app.swagger().paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
  const bodyProperties = operation?.requestBody?.content['application/json']?.schema.properties ?? {};
  return [
    ...(operation?.parameters ?? []).map((parameter) => [
      parameter.in === 'path' ? 'params' : 'query',
      parameter.name,
    ]),
    ...Object.keys(bodyProperties).map((name) => ['body', name]),
  ];
}

/** Yields the route's valid request with one field, the whole body, or a header replaced. */
function* generateRequests(route) {
  const [endpoint, input] = buildRequest(route, owners.rows);
  for (const [index, [part, name]] of listFields(route).entries()) {
    const sampledValues = fc.sample(fc.constantFrom(...INVALID_VALUES), {
      seed: SEED + route.length + index,
      numRuns: VALUES_PER_FIELD,
    });
    for (const value of [...ALWAYS_SENT_VALUES, ...(name === 'cursor' ? INVALID_CURSORS : sampledValues)]) {
      yield [endpoint, { ...input, [part]: { ...input[part], [name]: value } }];
    }
  }
  for (const body of ['{', 'null', '[]', '"\\ud800"', 'x'.repeat(300_000)]) {
    yield [endpoint, { ...input, params: { id: UNKNOWN_ID }, body }, { 'content-type': 'application/json' }];
  }
  yield [
    endpoint,
    { ...input, params: { id: UNKNOWN_ID } },
    { 'time-zone': 'Mars/Olympus', 'accept-language': ';;q=x' },
  ];
}

// Sign-out takes no input, and would end the owners' sessions.
const routes = Object.keys(ROUTE_TABLE).filter((route) => route !== 'POST /auth/logout');

function listAllowedClients({ isPublic, administrator, member, staff }) {
  if (isPublic) return [server.anonymous];
  if (administrator) return Object.values(owners.administrators);
  return [member && owners.member, staff && owners.staff].filter(Boolean);
}

it.each(routes)('%s never answers invalid input with a 5xx', async (route) => {
  const clients = listAllowedClients(ROUTE_TABLE[route]);
  const failedInputs = [];
  for (const request of generateRequests(route)) {
    const responses = await Promise.all(clients.map((client) => client.send(...request)));
    if (responses.some(({ statusCode }) => statusCode >= 500))
      failedInputs.push(JSON.stringify(request[1]).slice(0, 300));
  }
  expect(failedInputs).toEqual([]);
});
