import { describe, expect, it } from 'vitest';
import { importContent, runAdmin, tryImport } from '../../test/admin';
import { setUpTestServer } from '../../test/set-up-test-server';
import { organizations } from '../modules/auth/tables';
import { questions } from '../modules/questions/tables';

const server = setUpTestServer();

const buildOrganizationYaml = (name) => `organizations:\n  - code: clinic\n    name: ${name}\n`;
const selectOrganizations = () => server.context.db.select().from(organizations);

const buildExamYaml = (options) => `
materials:
  - { key: a, audience: public, type: card, title: A, fieldTag: nursing, cards: [{ title: A, text: A }] }
courses:
  - { key: a, audience: public, title: A, fieldTag: nursing, lessons: [a],
      exam: { title: A, passScore: 70, questions: [{ text: Dose, options: ${options}, answerIndex: 0 }] } }
`;

it.each(['0173', '2.50', '1e3', '0x1F', 'No', 'TRUE', '2027.12.31'])(
  'keeps unquoted %s as text',
  async (name) => {
    await importContent(server, buildOrganizationYaml(name));
    expect(await selectOrganizations()).toMatchObject([{ name }]);
  },
);

it('keeps unquoted list items as text', async () => {
  await importContent(server, buildExamYaml('[1, 2.50, True]'));
  expect(await server.context.db.select().from(questions)).toMatchObject([
    { options: ['1', '2.50', 'True'] },
  ]);
});

it('reads a file with a byte order mark and CRLF', async () => {
  await importContent(
    server,
    `\uFEFF${buildOrganizationYaml('|\n      One\n      Two')}`.replaceAll('\n', '\r\n'),
  );
  expect(await selectOrganizations()).toMatchObject([{ name: 'One\nTwo' }]);
});

it('accepts an empty section and an empty optional field', async () => {
  const output = await importContent(server, `${buildOrganizationYaml('Clinic')}    workWeek:\nstaff:\n`);
  expect(output).toBe('organizations: 1 added, 0 changed, 0 unchanged\n');
});

it('merges one anchor into many rows', async () => {
  const rows = Array.from({ length: 150 }, (_, index) => `  - { <<: *defaults, code: c${index} }\n`);
  const output = await importContent(
    server,
    `organizations:\n  - &defaults { code: c, name: Clinic }\n${rows.join('')}`,
  );
  expect(output).toContain('organizations: 151 added');
});

describe('errors', () => {
  it.each([
    ['an empty required field', buildOrganizationYaml(''), ':3 organizations[0].name: This is required'],
    [
      'a colon in unquoted text',
      buildOrganizationYaml('Clinic: Gangnam'),
      ':3: Check the indentation, and put quotes',
    ],
    [
      'unquoted text that starts in bold',
      buildOrganizationYaml('**Clinic**'),
      ':3: Unknown alias. Put quotes',
    ],
    [
      'unquoted text that starts with "!"',
      buildOrganizationYaml('!New Clinic'),
      ':3: Unknown tag. Put quotes',
    ],
    ['a merge without "*"', 'organizations: [{ <<: defaults }]', ': Merge sources must be maps'],
    ['a "#" before a number', buildOrganizationYaml('Clinic #2'), ':3: " #" starts a comment'],
    ['a grouped number in a list', buildExamYaml('[500 mL, 1,000 mL]'), ':6: A comma splits a number'],
    [
      'a comma in braces',
      'organizations: [{ code: a, name: Skin, Hair }]',
      ':1 organizations[0]: Unrecognized key: "Hair"',
    ],
    [
      'a misspelled section',
      'organisations: []',
      ':1 organisations: Unknown section. Use one of: organizations',
    ],
    ['a section that is not a list', 'staff: { staffId: n-1 }', ':1 staff: Expected a list'],
    ['a spreadsheet in place of YAML', 'organization,staffId', ':1: Expected YAML sections'],
    ['UTF-16 text', Buffer.from('\uFEFFstaff: []', 'utf16le'), ': The text is not UTF-8'],
  ])('reports %s', async (_, yaml, expected) => {
    const { stderr } = await tryImport(server, '', { 'other.yaml': yaml }, ['other.yaml']);
    expect(stderr).toContain(`other.yaml${expected}`);
  });

  it('reports a tab without the syntax errors that follow from it', async () => {
    const { stderr } = await tryImport(server, buildOrganizationYaml('Clinic').replace('  -', '\t-'));
    expect(stderr).toMatch(/^.*import\.yaml:2: Tabs are not allowed as indentation\nErrors: 1\./);
  });

  it('reports a missing file', async () => {
    expect((await runAdmin(server, ['import', 'missing.yaml'])).stderr).toContain(
      'missing.yaml: File not found',
    );
  });
});
