import { expect, it } from 'vitest';
import { parseSubtitles } from './parse-subtitles';

const FIRST_TIMES = '00:00:01,000 --> 00:00:02,500';
const SECOND_TIMES = '00:00:03,000 --> 00:00:04,000';
const EXPECTED_CUES = [
  { startMs: 1000, endMs: 2500, text: 'Wash' },
  { startMs: 3000, endMs: 4000, text: '건조' },
];

it.each([
  ['SRT', `1\n${FIRST_TIMES}\nWash\n\n2\n${SECOND_TIMES}\n건조\n`],
  ['SRT with spaces on its empty lines', `1 \n${FIRST_TIMES} \nWash \n \n2\n${SECOND_TIMES}\n건조`],
  ['SRT with no empty lines', `1\n${FIRST_TIMES}\nWash\n2\n${SECOND_TIMES}\n건조`],
  ['SRT with doubled line ends', `1\n\n${FIRST_TIMES}\n\nWash\n\n\n\n2\n\n${SECOND_TIMES}\n\n건조`],
  ['SRT with coordinates', `1\n${FIRST_TIMES} X1:40 X2:600\nWash\n\n2\n${SECOND_TIMES}\n건조`],
  ['SRT that is out of order', `1\n${SECOND_TIMES}\n건조\n\n2\n${FIRST_TIMES}\nWash`],
  ['SRT with an empty cue', `1\n${FIRST_TIMES}\nWash\n\n2\n${FIRST_TIMES}\n\n3\n${SECOND_TIMES}\n건조`],
  ['WebVTT', 'WEBVTT\n\n00:01.000 --> 00:02.500\nWash\n\n00:03.000-->00:04.000\n건조'],
  [
    'WebVTT with a style, a comment, cue names and settings',
    'WEBVTT\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nintro\n00:01.000 --> 00:02.500 align:start\n \nWash\n\nNOTE check\n\nend\n00:03.000 --> 00:04.000\n건조',
  ],
])('reads %s', async (_, text) => {
  expect(await parseSubtitles(text)).toEqual(EXPECTED_CUES);
});

it.each([
  ['{\\an8}<font color="#fff"><i>Wash</i></font>', 'Wash'],
  ['<v Nurse>Wash<00:00:01.500><c.yellow> well</c>', 'Wash well'],
  ['Soap &amp; water<br>20 s', 'Soap & water\n20 s'],
  ['<ruby>滅菌<rt>めっきん</rt></ruby>', '滅菌(めっきん)'],
])('turns the markup of %s into plain text', async (markup, expected) => {
  expect(await parseSubtitles(`${FIRST_TIMES}\n${markup}`)).toMatchObject([{ text: expected }]);
});

it.each(['Give <5 mg if >65 years', 'a<b and c>d', 'position: supine', 'Clean --> dry', '121', 'Two\nlines'])(
  'keeps the text %j as it is',
  async (text) => {
    expect(await parseSubtitles(`1\n${FIRST_TIMES}\n${text}\n\n2\n${SECOND_TIMES}\n건조`)).toMatchObject([
      { text },
      { text: '건조' },
    ]);
  },
);

it.each([
  ['invalid times', '1\n00:00:61,000 --> 00:01:02,000\nWash', 'The times in "00:00:61,000 --> 00:01:02,000"'],
  ['another format', '<SAMI><SYNC Start=1000><P>Wash', 'The format must be WebVTT or SRT'],
  ['too many cues', `${FIRST_TIMES}\nWash\n\n`.repeat(10_001), 'at most 10000 cues'],
  ['a cue that is too long', `${FIRST_TIMES}\n${'가'.repeat(1001)}`, 'The cue at 1 s has more than 1000'],
])('refuses %s', async (_, text, expected) => {
  await expect(parseSubtitles(text)).rejects.toThrow(expected);
});
