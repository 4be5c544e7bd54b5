import { learningApi } from '@sonbit/contract/learning';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useSession } from '@/lib/session/session-provider';
import { applyProgress } from '../progress-cache';
import { getProgressOutbox } from '../progress-outbox';
import { CardLesson } from './card-lesson';
import { DocumentLesson } from './document-lesson';
import { VideoLesson } from './video-lesson';

export function MaterialScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const materialQuery = useApiQuery(learningApi.getMaterial, { params: { id } });
  // No subscription is needed, because queuing and sending progress both update the cached material.
  const unsentProgress = getProgressOutbox(useSession()).store.getState()[id];
  const fetchedMaterial = getVisibleData(materialQuery);
  // A refresh must not hide progress that the server has not received yet.
  const material =
    fetchedMaterial && unsentProgress ? applyProgress(fetchedMaterial, unsentProgress) : fetchedMaterial;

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
