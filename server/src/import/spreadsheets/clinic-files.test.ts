import { fileURLToPath } from 'node:url';
import { beforeEach, describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createOrganization } from '../../../test/accounts';
import { runAdmin, tryImport } from '../../../test/admin';
import { createImage } from '../../../test/files';
import { buildCourse, buildExam, buildMaterial } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
const NO_CHANGES = /^(.+: 0 added, 0 changed, \d+ unchanged\n)+$/;

/** The clean twin changes nothing only if the first file gave the same rows. */
async function expectSameRows(importSheet, cleanCsv, content, options?) {
  expect(await importSheet(content, options)).toMatchObject({ exitCode: 0, stderr: '' });
  expect((await importSheet(cleanCsv)).stdout).toMatch(NO_CHANGES);
}

describe('a roster', () => {
  beforeEach(() => createOrganization(server, { code: 'clinic' }));
  const importRoster = (content, options = {}) =>
    tryImport(server, { staff: { file: 'roster.csv', ...options } }, { 'roster.csv': content });

  const defaults = { organization: 'clinic' };
  const ROW = '0173,김하나,간호사,외래,2027-12-31';
  const CLEAN = `organization,staffId,displayName,role,group,validUntil,workWeek,rostered\nclinic,${ROW},mon tue,true`;
  const KOREAN = `사번,성명,직급,소속,유효기간,근무요일,교대근무\n${ROW},월화,예`;

  it.each([
    ['Korean headings', KOREAN],
    [
      'English headings',
      `Employee ID,Name,Job title,Department,Expiry date,Work days,Shift work\n${ROW},Mon-Tue,Yes`,
    ],
    ['Japanese headings', `社員番号,氏名,役職,所属,有効期限,勤務曜日,シフト制\n${ROW},月・火,はい`],
    ['Simplified Chinese headings', `工号,姓名,职位,部门,有效期,工作日,排班\n${ROW},周一至周二,是`],
    ['Traditional Chinese headings', `員工編號,姓名,職稱,部門,有效期限,上班日,輪班\n${ROW},週一、週二,是`],
    ['row numbers', `번호,${KOREAN.replace('\n', '\n1,')}`],
    ['a heading in columns', KOREAN.replace('성명', '근무자'), { columns: { displayName: '근무자' } }],
    ['an ambiguous heading that defaults settle', KOREAN.replace('소속', '병원')],
    ['a column that overrides its default', KOREAN, { defaults: { ...defaults, role: 'Other' } }],
    [
      'a list as a default',
      KOREAN.replace(/,근무요일|,월화/g, ''),
      { defaults: { ...defaults, workWeek: ['mon', 'tue'] } },
    ],
    [
      'Excel’s Unicode text',
      Buffer.from(`\uFEFF${KOREAN.replaceAll(',', '\t')}`, 'utf16le'),
      { encoding: 'utf-16' },
    ],
  ])('imports with %s', (_, content, options = {}) =>
    expectSameRows(importRoster, CLEAN, content, { defaults, ...options }),
  );

  it('reads a CP949 syllable that EUC-KR lacks', async () => {
    const content = Buffer.from('bbe7b9f82cbcbab8ed0d0a312c8c63', 'hex');
    const clean = 'organization,staffId,displayName\nclinic,1,똠';
    await expectSameRows(importRoster, clean, content, { defaults, encoding: 'euc-kr' });
  });

  it('prefers a field’s own name to a usual heading', async () => {
    const { stderr } = await importRoster('staffId,Name,displayName\n1,Hana,김하나', { defaults });
    expect(stderr).toMatch(/^Warning: .*column Name: Not a known field, so it was ignored\n$/);
  });

  it('ignores the column of a field that columns sets to null', async () => {
    const { stderr } = await importRoster(KOREAN, { defaults, columns: { role: null } });
    expect(stderr).toMatch(/^Warning: .*column 직급: Not a known field, so it was ignored\n$/);
  });

  it.each([
    ['no organization', KOREAN, {}, 'defaults: { organization: VALUE }'],
    [
      'a heading that could mean two fields',
      KOREAN.replace('소속', '병원'),
      {},
      '"병원" could mean organization or group. Write { file: roster.csv, columns: { organization: 병원 } }',
    ],
    [
      'two headings for one field',
      KOREAN.replace('소속', '직책'),
      { defaults },
      /직급, 직책\. .* columns: \{ role: 직급 \}/,
    ],
    [
      'a mapped heading that is missing',
      KOREAN,
      { defaults, columns: { role: '역할' } },
      'no column "역할" for columns.role',
    ],
    [
      'an unknown field in columns',
      KOREAN,
      { defaults, columns: { rank: '직급' } },
      'staff.columns: Unrecognized key: "rank"',
    ],
    [
      'a wrong default',
      '사번,성명\n1,가\n2,나',
      { defaults: { organization: 'other' } },
      'staff.defaults.organization: Unknown organization',
    ],
    [
      'a bad value, at its heading',
      KOREAN.replace('2027-12-31', '내년'),
      { defaults },
      'row 2, column 유효기간: Found "내년"',
    ],
    ['text that is not UTF-8', Buffer.from('bbe7', 'hex'), {}, /not UTF-8\. .*encoding: euc-kr/],
    ['text that is not in the named encoding', KOREAN, { encoding: 'euc-kr' }, 'The text is not euc-kr'],
    ['an unknown encoding', KOREAN, { encoding: 'ansi' }, 'staff.encoding: Unknown encoding'],
  ])('reports %s as one error', async (_, content, options, expected) => {
    const { stderr } = await importRoster(content, options);
    expect(stderr).toMatch(expected);
    expect(stderr).toContain('Errors: 1.');
  });
});

describe('a deck', () => {
  const importDeck = (content, options = {}) =>
    tryImport(
      server,
      { materials: [buildMaterial('Deck', { cards: { file: 'deck.txt', ...options } })] },
      { 'deck.txt': content },
    );

  const ROWS = '표피,피부의 가장 바깥층\n진피,"콜라겐, 혈관"';
  const TAB_ROWS = '표피\t피부의 가장 바깥층\n진피\t콜라겐, 혈관';
  const ANKI_HEADER = '#separator:tab\n#html:true\n';

  it.each([
    ...['Front,Back', '제목,내용', '用語,意味', '正面,背面', '標題,內容'].map((header) => [
      header,
      `${header}\n${ROWS}`,
    ]),
    ['headings in columns', `Layer,Note\n${ROWS}`, { columns: { title: 'Layer', text: 'Note' } }],
    ['Quizlet', TAB_ROWS],
    ['Anki', ANKI_HEADER + TAB_ROWS],
    ['Anki, with commas', `#separator:Comma\n${ROWS}`],
    [
      'Anki, with a deck and tags',
      `${ANKI_HEADER}#deck column:1\n#tags column:4\n${TAB_ROWS.replace(/.+/g, 'Skin\t$&\tbasic')}`,
    ],
  ])('imports from %s', (_, content, options?) =>
    expectSameRows(importDeck, `title,text\n${ROWS}`, content, options),
  );

  it('keeps Quizlet’s quotation marks', () =>
    expectSameRows(importDeck, 'title,text\n"""Golden"" hour","""Act fast"""', '"Golden" hour\t"Act fast"'));

  it('converts Anki’s HTML', () =>
    expectSameRows(
      importDeck,
      'title,text\n표피,"가장 **바깥**층\n혈관 없음"',
      `${ANKI_HEADER}<b>표피</b>\t가장 <b>바깥</b>층<br>혈관&nbsp;없음`,
    ));

  it('keeps tags as text under #html:false', () =>
    expectSameRows(importDeck, 'title,text\nBold,<b>', '#separator:tab\n#html:false\nBold\t<b>'));

  it.each([
    [
      'an Anki image',
      `${ANKI_HEADER}표피\t바깥층<img src=skin.png>`,
      /^Warning: .*deck\.txt, column Anki image/,
    ],
    [
      'a card that reads as a header',
      `${TAB_ROWS}\nfront\tback\nleft\tright`,
      /^Warning: .*row 3: Read as the header/,
    ],
    ['a header that is half known', `Term\tNote\n${TAB_ROWS}`, 'The header has no column "text"'],
    ['unknown headings', `Layer,Note\n${ROWS}`, 'columns: { title: HEADING }'],
  ])('reports %s', async (_, content, expected) => {
    expect((await importDeck(content)).stderr).toMatch(expected);
  });
});

describe('a question bank', () => {
  async function importBank(content, { file = 'bank.csv', ...options } = {}) {
    const questions = { file, ...options };
    const courses = [
      buildCourse('Examined', ['Intro'], { exam: buildExam(0, { questions }) }),
      buildCourse('Practised', ['Intro'], { practice: questions }),
    ];
    return tryImport(
      server,
      { materials: [buildMaterial('Intro')], courses },
      { [file]: content, 'skin.png': await createImage() },
    );
  }
  const buildBank = (header, answer) =>
    `${header}\n바깥층은?,진피,표피,지방,"${answer}",표피예요,피부,Intro,skin.png`;

  const CLEAN_HEADER = 'text,A,B,C,answer,explanation,topic,lesson,picture';
  const KOREAN_HEADER = '문제,보기1,보기2,보기3,정답,해설,주제,레슨,그림';

  it.each([
    [KOREAN_HEADER, '②', 'B'],
    [KOREAN_HEADER, '2', 'B'],
    [KOREAN_HEADER, '2번', 'B'],
    [KOREAN_HEADER, '1, 3', 'AC'],
    [CLEAN_HEADER, '①③', 'AC'],
    ['문제,①,②,③,정답,해설,과목,강의,사진', '3', 'C'],
    ['Question,Option A,Option B,Option C,Correct answer,Rationale,Category,Lesson,Image', 'b', 'B'],
    ['問題,選択肢１,選択肢２,選択肢３,正解,解説,分野,レッスン,画像', '２', 'B'],
    ['题目,选项A,选项B,选项C,答案,解析,知识点,课时,图片', 'A、C', 'AC'],
    ['題目,選項1,選項2,選項3,正確答案,詳解,主題,課時,圖片', '(2)', 'B'],
  ])('imports %s with the answer %s as %s', (header, answer, letters) =>
    expectSameRows(importBank, buildBank(CLEAN_HEADER, letters), buildBank(header, answer)),
  );

  it('reads a workbook whose row numbers and answers are number cells', async () => {
    const workbook = await writeExcelFile([
      ['번호', '문제', '보기1', '보기2', '정답'],
      [1, '바깥층은?', '진피', '표피', 2],
    ]).toBuffer();
    await expectSameRows(importBank, 'text,A,B,answer\n바깥층은?,진피,표피,B', workbook, {
      file: 'bank.xlsx',
    });
  });

  it.each([
    ['under lettered headings', CLEAN_HEADER, '2', {}],
    ['that is zero', KOREAN_HEADER, '0', {}],
    ['that could be two answers', KOREAN_HEADER, '13', {}],
    [
      'under headings that count from 0',
      CLEAN_HEADER.replace('A,B,C', 'O0,O1,O2'),
      '1',
      { columns: { A: 'O0', B: 'O1', C: 'O2' } },
    ],
  ])('refuses a number %s', async (_, header, answer, options) => {
    expect((await importBank(buildBank(header, answer), options)).stderr).toContain(
      `Found "${answer}", expected the letters`,
    );
  });
});

it('imports the example roster, deck and bank', async () => {
  const path = fileURLToPath(new URL('../../../../docs/import/examples/clinic.yaml', import.meta.url));
  expect(await runAdmin(server, ['import', path])).toMatchObject({
    stderr: '',
    stdout: expect.stringMatching(/^staff: 3 added.*^cards: 3 added.*^questions: 3 added/ms),
  });
});
