import { MATERIAL_TYPES, type MaterialType } from '@sonbit/contract/learning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/chip';

interface MaterialTypeFilterProps {
  value: MaterialType | undefined;
  onChange(type: MaterialType | undefined): void;
}

export function MaterialTypeFilter(props: MaterialTypeFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [undefined, ...MATERIAL_TYPES].map((value) => ({
    value,
    label: value ? t(`learning.typeFilters.${value}`) : t('common.all'),
  }));
  return <ChipGroup label={t('learning.materialType')} options={options} {...props} />;
}
