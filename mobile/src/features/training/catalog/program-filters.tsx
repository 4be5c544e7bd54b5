import { FIELD_TAGS } from '@sonbit/contract/common';
import { PROGRAM_KINDS, type ProgramFilter } from '@sonbit/contract/training';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { Chip, ChipRow, FilterChip } from '@/components/chip';
import { Column, Row } from '@/components/layout';
import { Segments } from '@/components/segments';
import { Text } from '@/components/text';
import { getDevice } from '@/lib/device';
import { showErrorToast } from '@/lib/toast';
import { DateFilter } from './date-filter';
import type { NearMe } from './use-near-me';

function LocationDeniedHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption">{t('training.location.deniedHint')}</Text>
      </Column>
      <TextButton
        label={t('training.location.settings')}
        onPress={() => getDevice().openSettings().catch(showErrorToast)}
      />
    </Row>
  );
}

interface ProgramFiltersProps {
  filter: ProgramFilter;
  onChange(filter: ProgramFilter): void;
  nearMe: NearMe;
}

export function ProgramFilters({ filter, onChange, nearMe }: ProgramFiltersProps): ReactNode {
  const { t } = useTranslation();
  const allOption = { value: undefined, label: t('common.all') };
  const kindOptions = PROGRAM_KINDS.map((value) => ({ value, label: t(`training.filters.kinds.${value}`) }));
  const fieldOptions = FIELD_TAGS.map((value) => ({ value, label: t(`common.fields.${value}`) }));
  return (
    <Column gap="sm">
      <Segments<ProgramFilter['kind']>
        label={t('training.filters.kind')}
        options={[allOption, ...kindOptions]}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <ChipRow>
        <Chip
          role="switch"
          icon={nearMe.isDenied ? MapPinOff : LocateFixed}
          label={t(nearMe.isLocating ? 'training.location.locating' : 'training.location.nearMe')}
          isSelected={nearMe.isLocating || nearMe.origin !== undefined}
          onPress={nearMe.toggleSort}
        />
        <FilterChip<ProgramFilter['fieldTag']>
          label={t('training.filters.field')}
          options={[allOption, ...fieldOptions]}
          value={filter.fieldTag}
          onChange={(fieldTag) => onChange({ ...filter, fieldTag })}
        />
        <DateFilter range={filter} onChange={({ from, to }) => onChange({ ...filter, from, to })} />
      </ChipRow>
      {nearMe.isDenied && <LocationDeniedHint />}
    </Column>
  );
}
