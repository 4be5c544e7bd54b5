import type { AlertCategory } from '@sonbit/contract/alerts';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hospital from 'lucide-react-native/icons/hospital';
import type { IconComponent } from '@/components/icon';
import type { Tone } from '@/theme/palettes';

export const CATEGORY_STYLES: Record<AlertCategory, { icon: IconComponent; tone: Tone }> = {
  learning: { icon: BookOpen, tone: 'primary' },
  training: { icon: CalendarDays, tone: 'rose' },
  application: { icon: Briefcase, tone: 'violet' },
  work: { icon: Hospital, tone: 'teal' },
};
