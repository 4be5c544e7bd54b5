import { expect, it } from 'vitest';
import { findMatches } from '../../mobile/src/features/files/pdf/webview/find-matches';

function findTexts(query, text) {
  const pageText = text.normalize('NFD');
  return findMatches(query.normalize('NFD'), pageText).map(({ index, length }) =>
    pageText.slice(index, index + length).normalize('NFC'),
  );
}

it.each([
  ['autoclave', 'Autoclave or AUTOCLAVE', ['Autoclave', 'AUTOCLAVE']],
  ['손위생', '손 위생과 손위생', ['손 위생', '손위생']],
  ['손 위생', '손위생', ['손위생']],
  ['가', '각 가위', ['가']],
  ['か', 'がん かん', ['か']],
  ['滅菌', '高圧蒸気滅 菌器', ['滅 菌']],
  ['灭', '消毒与灭菌', ['灭']],
  ['creme', 'crème', ['crème']],
  ['0.5 (w/v)', '0x5 (w/v) 0.5(w/v)', ['0.5(w/v)']],
  [' ', 'a b', []],
])('finds %j in %j as %j', (query, text, expected) => {
  expect(findTexts(query, text)).toEqual(expected);
});
