import * as z from 'zod';

export const ACCOUNT_TYPES = ['member', 'staff', 'operator'] as const;
type AccountType = (typeof ACCOUNT_TYPES)[number];

export const FEATURE_FLAGS = [
  'learning',
  'leave',
  'documents',
  'records',
  'missions',
  'feedback',
  'idCard',
  'reports',
] as const;
const featureFlagSchema = z.enum(FEATURE_FLAGS);
type FeatureFlag = z.infer<typeof featureFlagSchema>;

/** A missing flag is off. */
export const featureFlagsSchema = z.partialRecord(featureFlagSchema, z.boolean());
export type FeatureFlags = z.infer<typeof featureFlagsSchema>;

interface FeatureRule {
  member: boolean;
  /** A flag name makes staff access depend on that organization flag. */
  staff: boolean | FeatureFlag;
}

const FEATURE_RULES = {
  learning: { member: true, staff: 'learning' },
  training: { member: true, staff: false },
  career: { member: true, staff: false },
  membership: { member: true, staff: false },
  uploads: { member: true, staff: 'documents' },
  alerts: { member: true, staff: true },
  settings: { member: true, staff: true },
  leave: { member: false, staff: 'leave' },
  documents: { member: false, staff: 'documents' },
  idCard: { member: false, staff: 'idCard' },
  records: { member: false, staff: 'records' },
  missions: { member: false, staff: 'missions' },
  feedback: { member: false, staff: 'feedback' },
  reports: { member: false, staff: 'reports' },
} satisfies Record<string, FeatureRule>;
export type Feature = keyof typeof FEATURE_RULES;

interface AccessSubject {
  type: AccountType;
  featureFlags: FeatureFlags;
}

export type AccessDenial = 'account_type' | 'feature_flag';

/** Applies the first two gates in order: the account type, then the organization's flag. */
export function findAccessDenial(account: AccessSubject, feature: Feature): AccessDenial | null {
  if (account.type === 'operator') return 'account_type';
  const rule: FeatureRule['staff'] = FEATURE_RULES[feature][account.type];
  if (typeof rule === 'boolean') return rule ? null : 'account_type';
  return account.featureFlags[rule] ? null : 'feature_flag';
}

export function canUseFeature(account: AccessSubject, feature: Feature): boolean {
  return findAccessDenial(account, feature) === null;
}

/** The third gate, which applies per content item. */
export function isContentLocked(
  account: { verified: boolean },
  content: { requiresVerified: boolean },
): boolean {
  return content.requiresVerified && !account.verified;
}

const TABS = ['learn', 'training', 'career', 'work', 'records', 'alerts', 'me'] as const;
export type Tab = (typeof TABS)[number];

/** A tab is visible when the account can use any of its features. */
export const TAB_FEATURES: Record<Tab, Feature[]> = {
  learn: ['learning'],
  training: ['training'],
  career: ['career'],
  work: ['leave', 'documents', 'idCard'],
  records: ['records', 'missions', 'feedback', 'reports'],
  alerts: ['alerts'],
  me: ['settings'],
};

export function getVisibleTabs(account: AccessSubject): Tab[] {
  return TABS.filter((tab) => TAB_FEATURES[tab].some((feature) => canUseFeature(account, feature)));
}
