import { describe, expect, it } from 'vitest';
import { buildSearchText, matchesSearch, splitSearchWords } from './search';

function isFound(query, ...fields) {
  return matchesSearch(buildSearchText(...fields), splitSearchWords(query));
}

describe('the search rule', () => {
  it.each([
    ['환자 안전', '환자 확인과 안전'],
    ['손위생', '손 위생 기본'],
    ['손 위생', '손위생 기본'],
    ['gloves masks', 'Gloves and masks'],
    ['wrist gloves', 'Pull the gloves\nover the wrist'],
    ['laser　レーザー', 'ＬＡＳＥＲ ﾚｰｻﾞｰ'],
    ['菌', '滅菌の基本'],
    ['위생'.normalize('NFD'), '손 위생'],
    [' ', 'Any text'],
  ])('finds %j in %j', (query, text) => {
    expect(isFound(query, text)).toBe(true);
  });

  it('requires every word', () => {
    expect(isFound('gloves gowns', 'Gloves and masks')).toBe(false);
  });

  it('finds words in different fields', () => {
    expect(isFound('wrist gloves', 'Cover the wrist', 'Gloves and masks')).toBe(true);
  });

  it('does not match a word across two fields', () => {
    expect(isFound('손위생', '깨끗한 손', '위생 기본')).toBe(false);
  });
});
