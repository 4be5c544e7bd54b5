import { type EntryApi, qualificationsApi, skillsApi, workHistoryApi } from '@sonbit/contract/career-entries';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Building from 'lucide-react-native/icons/building-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { IconComponent } from '@/components/icon';
import type { Tone } from '@/theme/palettes';

export interface EntryKind<Entry, Fields> {
  /** The kind's key in the `career` translations. */
  name: 'workHistory' | 'skills' | 'qualifications';
  /** The route of its list. */
  href: string;
  icon: IconComponent;
  tone: Tone;
  api: EntryApi<Entry, Fields>;
}

export const WORK_HISTORY = {
  name: 'workHistory',
  href: '/work-history',
  icon: Building,
  tone: 'teal',
  api: workHistoryApi,
} as const;

export const SKILLS = {
  name: 'skills',
  href: '/skills',
  icon: Sparkles,
  tone: 'rose',
  api: skillsApi,
} as const;

export const QUALIFICATIONS = {
  name: 'qualifications',
  href: '/qualifications',
  icon: BadgeCheck,
  tone: 'success',
  api: qualificationsApi,
} as const;
