import type { Note } from '@sonbit/contract/notes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/pill';
import { describePosition, MATERIAL_ICONS } from '@/features/study/material-labels';
import { joinCaption } from '@/lib/format';

/** Names the material and the card, page or second that a note belongs to. */
export function AnchorPill({
  note: { material, position },
}: {
  note: Pick<Note, 'material' | 'position'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    material && (
      <Pill
        tone="primary"
        icon={MATERIAL_ICONS[material.type]}
        label={joinCaption(material.title, position !== null && describePosition(t, material.type, position))}
      />
    )
  );
}
