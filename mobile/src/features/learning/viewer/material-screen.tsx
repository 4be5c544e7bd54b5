import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useSession } from '@/lib/session/session-provider';
import { buildMaterialQueryOptions } from '../material-query';
import { CardLesson } from './card-lesson';
import { DocumentLesson } from './document-lesson';
import { useLessonPrefetch } from './use-lesson-prefetch';
import { useLinkedAnchor } from './use-linked-anchor';
import { useNextLesson } from './use-next-lesson';
import { VideoLesson } from './video-lesson';

export function MaterialScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const materialQuery = useQuery({
    ...buildMaterialQueryOptions(useSession(), id, useLinkedAnchor()),
    subscribed: useIsFocused(),
  });
  const material = getVisibleData(materialQuery);
  useLessonPrefetch(useNextLesson(material).nextLesson);

  switch (material?.type) {
    case 'card':
      return <CardLesson key={id} material={material} />;
    case 'document':
      return <DocumentLesson key={id} material={material} />;
    case 'video':
      return <VideoLesson key={id} material={material} />;
    default:
      return (
        <Screen header={<DetailHeader title={t('learning.material')} parentHref="/learn" />}>
          <QueryFallback query={materialQuery} skeleton={['page']} />
        </Screen>
      );
  }
}
