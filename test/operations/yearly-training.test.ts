// One clinic's training year, over HTTP and from an empty database. The tests are its steps, in order.
import { adminApi } from '@sonbit/contract/admin';
import { REPORT_KINDS } from '@sonbit/contract/admin-reports';
import { authApi } from '@sonbit/contract/auth';
import { learningApi } from '@sonbit/contract/learning';
import { importContent } from '@sonbit/server/test/admin';
import { listReportRows, sendImport } from '@sonbit/server/test/admin-api';
import { type ApiClient, createApiClient, getOutcome } from '@sonbit/server/test/api-client';
import { dumpRows } from '@sonbit/server/test/database-dump';
import {
  buildCourse,
  buildExam,
  buildMaterial,
  completeExam,
  completeLessons,
} from '@sonbit/server/test/learning';
import { startTestServer, type TestServer } from '@sonbit/server/test/test-server';
import { afterAll, beforeAll, expect, it } from 'vitest';

const GROUPS = ['간호', '원무', '피부관리'];
const STAFF_IDS = Array.from({ length: 60 }, (_, index) => String(index + 1).padStart(4, '0'));
const FINISHER_IDS = STAFF_IDS.slice(0, 4);
const ROSTER = [
  '사번,이름,부서',
  ...STAFF_IDS.map((id, index) => `${id},직원 ${index + 1},${GROUPS[index % 3]}`),
].join('\n');

let server: TestServer;
let operator: ApiClient;
let otherOperator: ApiClient;
let passwords: Record<string, string>;

async function signInWithTemporaryPassword(organizationCode, staffId, password) {
  const { token } = await server.anonymous.call(authApi.signInStaff, {
    body: { organizationCode, staffId, password },
  });
  const client = createApiClient(server.app, token);
  await client.call(authApi.changePassword, {
    body: { currentPassword: password, newPassword: 'quiet harbor lantern' },
  });
  return client;
}

function buildAssignments(year) {
  return [
    {
      key: `infection-${year}`,
      organization: 'hanbit',
      everyone: true,
      course: '감염 관리',
      dueDate: `${year}-06-30`,
    },
  ];
}

async function completeCourse(staff) {
  const [summary] = (await staff.call(learningApi.listCourses)).items;
  const { lessons, examId } = await staff.call(learningApi.getCourse, { params: summary });
  await staff.call(learningApi.reportStudyTime, { body: { materialId: lessons[0].id, seconds: 900 } });
  await completeLessons(staff, [lessons[0].id]);
  await completeExam(staff, examId, [0, 0]);
}

beforeAll(async () => {
  server = await startTestServer();
  const codes = ['hanbit', 'maru'];
  const output = await importContent(server, {
    organizations: codes.map((code) => ({ code, name: code, featureFlags: { learning: true } })),
    operators: codes.map((organization) => ({
      organization,
      staffId: 'office',
      displayName: 'Office',
      canAdminister: true,
    })),
  });
  [operator, otherOperator] = await Promise.all(
    codes.map((code) =>
      signInWithTemporaryPassword(code, 'office', output.match(`${code}/office\t(\\S+)`)[1]),
    ),
  );
});
afterAll(() => server.stop());

it('loads 60 staff in three groups', async () => {
  const content = { staff: { file: '직원 명부.csv', defaults: { organization: 'hanbit' } } };
  const result = (await sendImport(operator, content, { '직원 명부.csv': ROSTER })).json();
  expect(result).toMatchObject({ counts: { staff: { added: 60 } }, warnings: [] });
  passwords = result.passwords;
});

it('assigns a course to all of them with one row', async () => {
  await sendImport(operator, {
    materials: [buildMaterial('손 위생', { audience: 'hanbit' })],
    courses: [buildCourse('감염 관리', ['손 위생'], { audience: 'hanbit', exam: buildExam(2) })],
    assignments: buildAssignments(2027),
  });
  for (const group of GROUPS)
    expect(await listReportRows(operator, 'completions', { group })).toHaveLength(20);
});

it('exports a register of who has finished', async () => {
  for (const id of FINISHER_IDS)
    await completeCourse(await signInWithTemporaryPassword('hanbit', id, passwords[`hanbit/${id}`]));
  const { body } = await operator.send(adminApi.getReport, {
    params: { kind: 'completions' },
    query: { format: 'csv' },
  });
  const lines = body.trimEnd().split('\r\n').slice(1);
  expect(lines.map((line) => line.includes(',completed,'))).toEqual(
    STAFF_IDS.map((id) => FINISHER_IDS.includes(id)),
  );
  expect(lines[0]).toMatch(
    /^hanbit,0001\t,직원 1,간호,false,infection-2027,감염 관리,2027-06-30,completed,false,2027-01-08 10:00,15,900,1,100,[\w-]+/,
  );
});

it('says in a dry run how many people a renewal starts again', async () => {
  server.clock.advanceTime({ days: 20 });
  const { effects } = (
    await sendImport(operator, { assignments: buildAssignments(2028) }, {}, { dryRun: true })
  ).json();
  expect(effects).toMatchObject({ 'people who start again': FINISHER_IDS.length });
});

it('renews the course for the next year, and keeps this year’s register', async () => {
  const expectedRows = await listReportRows(operator, 'completions');
  await sendImport(operator, { assignments: buildAssignments(2028) });
  const rows = await listReportRows(operator, 'completions');
  expect(rows.filter(({ assignment }) => assignment === 'infection-2027')).toEqual(expectedRows);
  expect(rows.filter(({ assignment }) => assignment === 'infection-2028')).toMatchObject(
    STAFF_IDS.map((staffId) => ({ staffId, status: 'not-started', minutes: 0, attemptCount: 0 })),
  );
});

it.each(REPORT_KINDS.filter((kind) => kind !== 'audit'))(
  'shows a second clinic’s operator nothing in %s',
  async (kind) => {
    expect(await listReportRows(otherOperator, kind)).toEqual([]);
  },
);

it('shows a second clinic’s operator only that clinic’s creation in audit', async () => {
  expect(await listReportRows(otherOperator, 'audit')).toMatchObject([
    { organization: 'maru', details: { sections: ['organizations', 'operators'] } },
  ]);
});

it('lets a second clinic’s operator change nothing', async () => {
  const expectedRows = await dumpRows(server.context.db);
  const body = { organization: 'hanbit', staffId: '0001' };
  const responses = [
    await sendImport(otherOperator, { staff: [{ ...body, displayName: 'Renamed' }] }),
    await sendImport(otherOperator, {
      materials: [buildMaterial('손 위생', { audience: 'hanbit', archived: true })],
    }),
    await sendImport(otherOperator, { assignments: buildAssignments(2029) }),
    await otherOperator.send(adminApi.resetStaffPassword, { body }),
    await otherOperator.send(adminApi.disableStaff, { body }),
  ];
  expect(new Set(responses.map(getOutcome))).toEqual(new Set(['400 invalid_import', '404 unknown_account']));
  expect(await dumpRows(server.context.db)).toEqual(expectedRows);
});
