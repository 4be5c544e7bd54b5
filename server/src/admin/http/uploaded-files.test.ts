import { expect, it } from 'vitest';
import { createUploadedFileSource, normalizeUploadName } from './uploaded-files';

/** The stored path of each file is `stored/INDEX`. */
function createSource(...sentNames) {
  return createUploadedFileSource(
    new Map(sentNames.map((name, index) => [normalizeUploadName(name), `stored/${index}`])),
  );
}

it.each([
  ['img/a.png', 'img/a.png'],
  ['img/a.png', 'a.png'],
  ['img/a.png', 'course/img/a.png'],
  ['./img/a.png', 'img\\a.png'],
  ['img\\a.png', 'img/a.png'],
  ['../shared/a.png', 'a.png'],
  ['사진/손.png', '손.png'.normalize('NFD')],
  ['사진/손.png'.normalize('NFD'), '사진/손.png'],
])('finds %s when it was sent as %s', (reference, sentName) => {
  expect(createSource('b.png', sentName).locateFile(reference).path).toBe('stored/1');
});

it('prefers the exact path', () => {
  expect(createSource('a.png', 'img/a.png').locateFile('img/a.png').path).toBe('stored/1');
});

it('resolves a spreadsheet’s paths from its own directory', () => {
  const deck = createSource('deck.csv', 'a.png', 'decks/a.png').locateFile('decks/deck.csv');
  expect(deck.files.locateFile('a.png').path).toBe('stored/2');
});

it('does not match a file of another directory', () => {
  expect(() => createSource('back/a.png').locateFile('front/a.png')).toThrow('File not found');
});

it('refuses a reference that several files match', () => {
  expect(() => createSource('front/a.png', 'back/a.png').locateFile('a.png')).toThrow('Several files match');
});

it('refuses to use one file for two paths', () => {
  const source = createSource('a.png');
  source.locateFile('front/a.png');
  expect(() => source.locateFile('back/a.png')).toThrow('matches front/a.png');
});

it('leaves files under the parser’s time and memory limits', () => {
  expect(createSource('a.csv').locateFile('a.csv').isTrusted).toBeUndefined();
});
