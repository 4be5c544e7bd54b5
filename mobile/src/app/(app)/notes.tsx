import { withFeatureGate } from '@/components/feature-gate';
import { NotesScreen } from '@/features/notes/notes-screen';

export default withFeatureGate('learning', NotesScreen);
