import type { Visibility } from '@sonbit/contract/career';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { IconComponent } from '@/components/icon';

export const VISIBILITY_ICONS: Record<Visibility, IconComponent> = {
  private: Lock,
  employers: Eye,
  public: Globe,
};
