import type { ReactNode } from 'react';
import { Avatar } from '@/components/avatar';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';

export interface ProfileSummaryProps {
  displayName: string;
  headline: string;
  photoUri: string | undefined;
}

export function ProfileSummary({
  displayName,
  headline,
  photoUri,
  trailing,
}: ProfileSummaryProps & { trailing?: ReactNode }): ReactNode {
  return (
    <Row>
      <Avatar name={displayName} uri={photoUri} />
      <Column gap="none" isFlexible>
        <Text variant="strong">{displayName}</Text>
        {headline ? <Text variant="caption">{headline}</Text> : null}
      </Column>
      {trailing}
    </Row>
  );
}
