import { canUseFeature } from '@sonbit/contract/access';
import { RECORD_SEGMENTS, type RecordSegment } from '@sonbit/contract/records';
import { router, useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/chip';
import { TabHeader } from '@/components/header';
import { GatedState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { CertificateList } from '@/features/certificates/certificate-list';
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
  learning: CertificateList,
};

const styles = StyleSheet.create({ segments: { paddingHorizontal: SIZE.gutter, paddingTop: SPACING.md } });

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const params = useLocalSearchParams<{ segment?: string }>();
  const availableSegments = RECORD_SEGMENTS.filter((name) => canUseFeature(account, name));
  // Selecting the tab again clears the route's parameters, so the segment is also held in state.
  const [lastSegment, setLastSegment] = useState<RecordSegment>();
  const findSegment = (name?: string): RecordSegment | undefined =>
    availableSegments.find((candidate) => candidate === name);
  const segment = findSegment(params.segment) ?? findSegment(lastSegment) ?? availableSegments[0];
  if (segment !== lastSegment) setLastSegment(segment);
  const Content = segment ? SEGMENT_LISTS[segment] : GatedState;

  return (
    <Screen
      layout="list"
      header={<TabHeader overline={account.organizationName ?? ''} title={t('common.tabs.records')} />}
    >
      <View style={styles.segments}>
        <CompactFontScale>
          <ChipRow role="radiogroup" aria-label={t('common.tabs.records')}>
            {availableSegments.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={t(`records.segments.${name}`)}
                isSelected={name === segment}
                onPress={() => router.setParams({ segment: name })}
              />
            ))}
          </ChipRow>
        </CompactFontScale>
      </View>
      <Content />
    </Screen>
  );
}
