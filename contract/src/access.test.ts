import { describe, expect, it } from 'vitest';
import { findAccessDenial, getVisibleTabs } from './access';

describe('getVisibleTabs', () => {
  it('returns the member tab set', () => {
    expect(getVisibleTabs({ type: 'member', featureFlags: {} })).toEqual([
      'learn',
      'training',
      'career',
      'alerts',
      'me',
    ]);
  });

  it('returns no tab for an operator', () => {
    expect(getVisibleTabs({ type: 'operator', featureFlags: { learning: true } })).toEqual([]);
  });

  it('treats a missing flag as off', () => {
    expect(getVisibleTabs({ type: 'staff', featureFlags: {} })).toEqual(['alerts', 'me']);
  });

  it.each([
    ['learning', 'learn'],
    ['leave', 'work'],
    ['documents', 'work'],
    ['idCard', 'work'],
    ['records', 'records'],
    ['missions', 'records'],
    ['feedback', 'records'],
    ['reports', 'records'],
  ])('flag %s alone shows the %s tab', (flag, tab) => {
    expect(getVisibleTabs({ type: 'staff', featureFlags: { [flag]: true } })).toEqual([tab, 'alerts', 'me']);
  });
});

describe('findAccessDenial', () => {
  it('checks the account type before the flag', () => {
    expect(findAccessDenial({ type: 'member', featureFlags: { leave: false } }, 'leave')).toBe(
      'account_type',
    );
  });
});
