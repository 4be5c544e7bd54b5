import { canUseFeature } from '@sonbit/contract/access';
import { RECORD_SEGMENTS, type RecordSegment } from '@sonbit/contract/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/chip';
import { TabHeader } from '@/components/header';
import { GatedState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useAccount } from '@/lib/session/session-provider';
import { CompactFontScale } from '@/theme/font-scale';
import { SIZE, SPACING } from '@/theme/tokens';
import { ConductList } from './conduct-list';
import { FeedbackList } from './feedback-list';
import { MissionList } from './mission-list';
import { ReportList } from './report-list';

const SEGMENT_LISTS: Record<RecordSegment, ComponentType> = {
  records: ConductList,
  missions: MissionList,
  feedback: FeedbackList,
  reports: ReportList,
};

const styles = StyleSheet.create({ segments: { paddingHorizontal: SIZE.gutter, paddingTop: SPACING.md } });

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const params = useLocalSearchParams<{ segment?: string }>();
  const availableSegments = RECORD_SEGMENTS.filter((name) => canUseFeature(account, name));
  // Held in state, so that a segment whose flag is turned off says so and is not silently replaced.
  const [defaultSegment] = useState(availableSegments[0]);
  const segment = RECORD_SEGMENTS.find((name) => name === params.segment) ?? defaultSegment;
  const Content = segment && availableSegments.includes(segment) ? SEGMENT_LISTS[segment] : GatedState;

  return (
    <Screen
      layout="list"
      header={<TabHeader overline={account.organizationName ?? ''} title={t('common.tabs.records')} />}
    >
      <View style={styles.segments}>
        <CompactFontScale>
          <ChipGroup
            label={t('common.tabs.records')}
            options={availableSegments.map((value) => ({ value, label: t(`records.segments.${value}`) }))}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
        </CompactFontScale>
      </View>
      <Content />
    </Screen>
  );
}
