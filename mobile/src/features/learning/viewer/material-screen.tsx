import type { Material } from '@sonbit/contract/learning';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useScreenQueryOptions } from '@/lib/api/use-screen-query-options';
import { useSession } from '@/lib/session/session-provider';
import { buildMaterialQueryOptions } from '../material-query';
import { useNextLessonPrefetch } from '../use-lesson-prefetch';
import { CardLesson } from './card-lesson';
import { DocumentLesson } from './document-lesson';
import { useLinkedAnchor } from './use-linked-anchor';
import { useNextLesson } from './use-next-lesson';
import { VideoLesson } from './video-lesson';

function Lesson({ material }: { material: Material }): ReactNode {
  switch (material.type) {
    case 'card':
      return <CardLesson material={material} />;
    case 'document':
      return <DocumentLesson material={material} />;
    case 'video':
      return <VideoLesson material={material} />;
  }
}

export function MaterialScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const materialQuery = useQuery({
    ...buildMaterialQueryOptions(useSession(), id, useLinkedAnchor()),
    ...useScreenQueryOptions(),
  });
  const material = getVisibleData(materialQuery);
  useNextLessonPrefetch(useNextLesson(material).nextLesson);

  if (material) return <Lesson key={id} material={material} />;
  return (
    <Screen header={<DetailHeader title={t('learning.material')} parentHref="/learn" />}>
      <QueryFallback query={materialQuery} skeleton={['page']} />
    </Screen>
  );
}
