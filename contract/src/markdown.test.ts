import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseMarkdown, toPlainText } from './markdown';

function listSpans(markdown) {
  return parseMarkdown(markdown).flatMap(({ spans }) => spans);
}

describe('clinical text', () => {
  it.each([
    '1일 총량: 5*2*3 mg',
    '거즈 4*4, 2*2 준비',
    '+ 양성\n- 음성',
    '- 20 °C 이하 보관',
    '2027. 3. 5. 시행\n2027. 9. 1. 개정',
    '1. Wet\n3. Rub\n7) Dry',
    '2~3회, 10~15분, ~~5~~',
    '2**3 + 4**2',
    '10**-3 to 10**-2',
    '(a+b)**n + x**n',
    '키**2, 반지름**2',
    'p<0.01**, p<0.05**',
    '김**, 이** 010-****-1234',
    '**5**2',
    '*always* _never_ __x__ `5` ***3***',
    '# 11 blade',
    '# of doses: 3',
    '#15 blade',
    '> 38 °C\n< 90 mmHg',
    '|x| < 3\n|y| > 2',
    '| + | + |\n| - | - |',
    'Total\n---\n===',
    '5\\*2',
    'Give <b>5 mg</b> if SpO2 &lt; 90',
    '![chart](https://example.com/chart.png)',
    '[Na+](mmol/L) [guide](http://example.com)',
  ])('shows %j as it was typed', (text) => {
    expect(toPlainText(text)).toBe(text);
  });
});

describe('bold', () => {
  it.each([
    ['2~3회 **냉찜질**을 10~15분', ['냉찜질']],
    ['**注意：**先洗手。含**「重点」**内容', ['注意：', '「重点」']],
    ['**손 위생(WHO)**은 중요합니다', ['손 위생(WHO)']],
    ['Give **10**mg, **5*2** times', ['10', '5*2']],
    ['每次**3片**，**注意**2小时', ['3片', '注意']],
    ['2**3,**never** more', ['never']],
  ])('in %j is %j', (text, expectedTexts) => {
    const boldSpans = listSpans(text).filter(({ isBold }) => isBold);
    expect(boldSpans.map((span) => span.text)).toEqual(expectedTexts);
  });
});

describe('a link', () => {
  it.each([
    ['See [the guide](https://example.com/a_(b)).', 'the guide', 'https://example.com/a_(b)'],
    ['[Mail us](mailto:desk@example.com)', 'Mail us', 'mailto:desk@example.com'],
    ['**[119](tel:119)**', '119', 'tel:119'],
    ['[https://example.com](https://example.com/a)', 'https://example.com', 'https://example.com/a'],
    ['See https://example.com/a_b.', 'https://example.com/a_b', 'https://example.com/a_b'],
    ['https://example.com에서 확인', 'https://example.com', 'https://example.com'],
  ])('is found in %j', (markdown, text, href) => {
    expect(listSpans(markdown).filter((span) => span.href)).toMatchObject([{ text, href }]);
  });
});

describe('blocks', () => {
  it.each([
    ['# Heading', 1, 'Heading'],
    ['## Heading', 2, 'Heading'],
    ['### 1. 준비 #', 3, '1. 준비 #'],
  ])('reads %j as a heading', (markdown, level, text) => {
    expect(parseMarkdown(markdown)).toEqual([{ type: 'heading', level, spans: [{ text }] }]);
  });

  it('keeps the marker and the depth of each list item', () => {
    expect(parseMarkdown('3. Test\n  + 양성\n  - 음성')).toMatchObject([
      { marker: '3.', depth: 0 },
      { marker: '+', depth: 1 },
      { marker: '-', depth: 1 },
    ]);
  });

  it('continues a list item only with an indented line', () => {
    expect(parseMarkdown('- Rub\n  for 20 s\nThen dry')).toMatchObject([
      { type: 'list-item', spans: [{ text: 'Rub' }, { text: '\n' }, { text: 'for 20 s' }] },
      { type: 'paragraph' },
    ]);
  });

  it('ends a paragraph at a blank line, with Windows line endings too', () => {
    expect(parseMarkdown('One\r\nTwo\r\n\r\nThree')).toHaveLength(2);
  });
});

describe('a table', () => {
  it.each([
    ['signs as cells', '| A | B |\n|---|:-:|\n| - | - |\n| + | --- |', 'A\tB\n-\t-\n+\t---'],
    ['no outer bars', 'A | B\n--- | ---\n1 | **2**\nAfter', 'A\tB\n1\t2\nAfter'],
    ['an empty cell', '| | B |\n|---|---|\n| 1 | |', '\tB\n1\t'],
    ['escaped bars', '| A | B |\n|---|---|\n| \\|x\\| | 2 |', 'A\tB\n|x|\t2'],
    ['a row of too many cells', '| A | B |\n|---|---|\n| |x| | 2 |\n| 3 | 4 |', 'A\tB\n| |x| | 2 |\n3\t4'],
    ['a formula below it', '| A | B |\n|---|---|\n|x| < 3', 'A\tB\n|x| < 3'],
  ])('with %s loses nothing', (_, markdown, expectedText) => {
    expect(toPlainText(markdown)).toBe(expectedText);
  });
});

describe('generated text in five languages', () => {
  const RUN_OPTIONS = { seed: 20_270_109, numRuns: 2000 };
  const WORDS = ['mg', 'Dose', '냉찜질', 'ガーゼ', '消毒', '无菌', '無菌', '°C', '「', '：', '５'];
  const UNITS = [...WORDS, ...'0123456789*_~+-<>#.()[]`\\', ' ', ' ', ' ', '\n', '\n', '. ', '- ', '# '];

  function generateText(extraUnits = []) {
    return fc.string({ unit: fc.constantFrom(...UNITS, ...extraUnits), maxLength: 40, size: 'max' });
  }

  function assertPreserved(texts, extractContent) {
    const property = fc.property(texts, (text) => {
      expect(extractContent(toPlainText(text))).toEqual(extractContent(text));
    });
    fc.assert(property, RUN_OPTIONS);
  }

  const textsWithMarkup = generateText(['**', '**', '**', '|', '\n## ', '\n\n|A|B|\n|---|---|\n|']);

  it('keeps every character when it has no bold, heading or table', () => {
    const texts = generateText(['|']).filter((text) => !/\*\*|^#+ |---/m.test(text));
    assertPreserved(texts, (text) => text.match(/\S+/g));
  });

  it('keeps every character, in order, that is not a delimiter', () => {
    assertPreserved(textsWithMarkup, (text) => text.replaceAll('|---|---|', '').replace(/[\s*#|]/g, ''));
  });

  it('never joins, splits or changes a number', () => {
    assertPreserved(textsWithMarkup, (text) => text.match(/[0-9５]+/g));
  });
});
