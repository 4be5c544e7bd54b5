import type { Material } from '@sonbit/contract/learning';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryFallback, type QueryResult } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useSession } from '@/lib/session/session-provider';
import { buildMaterialQueryOptions } from '../material-query';
import { useNextLessonPrefetch } from '../use-lesson-prefetch';
import { CardLesson } from './card-lesson';
import { DocumentLesson } from './document-lesson';
import { useLinkedAnchor } from './use-linked-anchor';
import { useNextLesson } from './use-next-lesson';
import { VideoLesson } from './video-lesson';

function useMaterialQuery(id: string): QueryResult<Material> {
  const session = useSession();
  const { queryClient } = session;
  const options = buildMaterialQueryOptions(session, id, useLinkedAnchor());
  // `useQuery` reports a change from a timer, so a turned page and its cached progress would each render the lesson.
  useSyncExternalStore(queryClient.getQueryCache().subscribe, () =>
    queryClient.getQueryData(options.queryKey),
  );
  return useQuery({ ...options, subscribed: useIsFocused() });
}

export function MaterialScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const materialQuery = useMaterialQuery(id);
  const material = getVisibleData(materialQuery);
  useNextLessonPrefetch(useNextLesson(material).nextLesson);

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
