import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '@/components/button';
import { HeaderBar } from '@/components/header';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Input } from '@/components/text-field';
import { type Disclosure, useDisclosure } from '@/lib/use-disclosure';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { type FindRequest, type FindResult, NO_FIND_REQUEST } from './bridge-messages';

const styles = StyleSheet.create({
  // The field needs the room of the gutters.
  row: { marginHorizontal: -SPACING.sm },
  status: { marginRight: SPACING.sm },
});

interface FindState extends Disclosure {
  request: FindRequest;
  /** Undefined while the search runs. */
  result: FindResult | undefined;
  setResult(result: FindResult): void;
  setQuery(query: string): void;
  selectAdjacentMatch(direction: { isBackward: boolean }): void;
}

export function useFindState(initialQuery = ''): FindState {
  const disclosure = useDisclosure(initialQuery !== '');
  const [request, setRequest] = useState({ ...NO_FIND_REQUEST, query: initialQuery });
  const [result, setResult] = useState<FindResult>();

  function setQuery(query: string): void {
    const isNewSearch = query.trim() !== request.query.trim();
    if (isNewSearch) setResult(undefined);
    setRequest({ ...(isNewSearch ? NO_FIND_REQUEST : request), query });
  }

  return {
    ...disclosure,
    close() {
      disclosure.close();
      setQuery('');
    },
    request,
    result,
    setResult,
    setQuery,
    selectAdjacentMatch: (direction) =>
      setRequest({ ...request, ...direction, sequence: request.sequence + 1 }),
  };
}

function FindStatus({ result }: Pick<FindState, 'result'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!result)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} style={styles.status} />;
  const { matchNumber, matchCount } = result;
  return (
    <Text role="status" variant="label" color={matchCount > 0 ? 'muted' : 'danger'} style={styles.status}>
      {matchCount > 0 ? `${matchNumber} / ${matchCount}` : t('files.noMatches')}
    </Text>
  );
}

/** Replaces the reader's header during a search. */
export function FindBar({ find }: { find: FindState }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { request, result } = find;

  function showAdjacentMatch(direction: { isBackward: boolean }): void {
    Keyboard.dismiss();
    find.selectAdjacentMatch(direction);
  }

  return (
    <HeaderBar>
      <Row gap="sm" isFlexible style={styles.row}>
        <IconButton icon={X} label={t('common.close')} onPress={find.close} />
        <Column isFlexible>
          <Input
            icon={isNarrow ? undefined : Search}
            role="searchbox"
            aria-label={t('files.find')}
            placeholder={t('files.find')}
            value={request.query}
            onChangeText={find.setQuery}
            autoFocus={request.query === ''}
            autoCapitalize="none"
            autoCorrect={false}
            disableFullscreenUI
            enterKeyHint="search"
            trailing={request.query.trim() !== '' && <FindStatus result={result} />}
          />
        </Column>
        <IconButton
          icon={ChevronUp}
          label={t('files.previousMatch')}
          isDisabled={!result?.matchCount}
          onPress={() => showAdjacentMatch({ isBackward: true })}
        />
        <IconButton
          icon={ChevronDown}
          label={t('files.nextMatch')}
          isDisabled={!result?.matchCount}
          onPress={() => showAdjacentMatch({ isBackward: false })}
        />
      </Row>
    </HeaderBar>
  );
}
