import { describe, expect, it } from 'vitest';
import { gradeQuestion, isValidAnswer, normalizeAnswer } from './questions';

describe('gradeQuestion', () => {
  it.each([
    [[1], 1, true],
    [[1], [1], true],
    [[1], 0, false],
    [[1], -1, false],
    [[0, 2], [2, 0], true],
    [[0, 2], [0], false],
    [[0, 2], 0, false],
    [[0, 2], [0, 0], false],
    [[0, 2], [0, 1, 2], false],
  ])('with the key %j grades %j as %s', (answerIndexes, answer, expected) => {
    expect(gradeQuestion({ answerIndexes }, answer)).toBe(expected);
  });
});

describe('normalizeAnswer', () => {
  it.each([
    [1, [2], 2],
    [1, [], -1],
    [2, 1, [1]],
    [2, [2, 0], [0, 2]],
    [2, [], -1],
  ])('with selectCount %i turns %j into %j', (selectCount, answer, expected) => {
    expect(normalizeAnswer({ selectCount }, answer)).toEqual(expected);
  });
});

describe('isValidAnswer', () => {
  it.each([
    [-1, true],
    [[0, 2], true],
    [3, false],
    [[1, 1], false],
    [[0, 1, 2], false],
  ])('for two of three options gives %j the result %s', (answer, expected) => {
    expect(isValidAnswer({ options: ['a', 'b', 'c'], selectCount: 2 }, answer)).toBe(expected);
  });
});
