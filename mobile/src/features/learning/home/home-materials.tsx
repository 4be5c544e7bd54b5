import type { MaterialSummary, MaterialType } from '@sonbit/contract/learning';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/components/list-card';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';
import { MaterialRow } from '../material-row';
import { MaterialTypeFilter } from '../material-type-filter';
import { useMaterialCatalog } from '../use-catalog';

const MAX_ROWS = 5;

export function HomeMaterials({ materials }: { materials: MaterialSummary[] }): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<MaterialType>();
  const { data: typedMaterials, error, refetch } = useMaterialCatalog({ type }, type !== undefined);
  // Home's own materials answer the filter at once, until the full list of that type arrives.
  const homeMatches = materials.filter((material) => !type || material.type === type);
  const data = (type && typedMaterials) ?? (homeMatches.length > 0 ? homeMatches : undefined);

  return (
    <Section
      title={t('learning.materials')}
      action={{
        label: t('common.seeAll'),
        onPress: () => router.navigate({ pathname: '/materials', params: { type } }),
      }}
    >
      <MaterialTypeFilter value={type} onChange={setType} />
      <QueryState query={{ data, error: type ? error : null, refetch }} skeleton={['rows']}>
        {(matches) => (
          <ListCard>
            {matches.slice(0, MAX_ROWS).map((material) => (
              <MaterialRow key={material.id} material={material} />
            ))}
            {matches.length === 0 && (
              <ListRow
                title={t('learning.noMaterialsOfType')}
                caption={t('common.showAll')}
                onPress={() => setType(undefined)}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}
