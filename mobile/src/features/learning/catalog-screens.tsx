import { type MaterialType, materialTypeSchema } from '@sonbit/contract/learning';
import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/empty-state';
import { DetailHeader } from '@/components/header';
import { IconCaption } from '@/components/icon-caption';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/text-field';
import { VirtualList } from '@/components/virtual-list';
import { useIsOnline } from '@/lib/connectivity';
import { navigateHome } from '@/lib/navigation';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { CourseCard } from './course-card';
import { MaterialRow } from './material-row';
import { MaterialTypeFilter } from './material-type-filter';
import { useCourseCatalog, useMaterialCatalog } from './use-catalog';

function CatalogScreen({ catalog }: { catalog: 'materials' | 'courses' }): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ type?: string }>();
  const [type, setType] = useState<MaterialType | undefined>(materialTypeSchema.safeParse(params.type).data);
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const materialsQuery = useMaterialCatalog({ q, type }, catalog === 'materials');
  const coursesQuery = useCourseCatalog(q, catalog === 'courses');
  const isOnline = useIsOnline();

  function clearFilters(): void {
    setSearchText('');
    setType(undefined);
  }

  const empty: EmptyStateProps =
    q || (catalog === 'materials' && type)
      ? {
          icon: SearchX,
          title: t('common.noMatches'),
          action: { label: t('common.showAll'), onPress: clearFilters },
        }
      : {
          icon: BookOpen,
          title: t('learning.empty'),
          action: { label: t('common.goHome'), onPress: navigateHome },
        };
  const toolbar = (
    <>
      <SearchField label={t('learning.searchByTitle')} value={searchText} onChange={setSearchText} />
      {catalog === 'materials' && <MaterialTypeFilter value={type} onChange={setType} />}
      {q && !isOnline && <IconCaption icon={Info} text={t('learning.searchedSavedOnly')} />}
    </>
  );

  const listProps = { toolbar, empty, scrollResetKey: `${catalog}/${type}/${q}` };

  return (
    <Screen layout="list" header={<DetailHeader title={t(`learning.${catalog}`)} parentHref="/learn" />}>
      {catalog === 'materials' ? (
        <VirtualList
          query={materialsQuery}
          variant="rows"
          {...listProps}
          renderItem={(material) => <MaterialRow material={material} />}
        />
      ) : (
        <VirtualList
          query={coursesQuery}
          variant="cards"
          {...listProps}
          renderItem={(course) => <CourseCard course={course} />}
        />
      )}
    </Screen>
  );
}

export function MaterialsScreen(): ReactNode {
  return <CatalogScreen catalog="materials" />;
}

export function CoursesScreen(): ReactNode {
  return <CatalogScreen catalog="courses" />;
}
