import type { IsoDate } from '@sonbit/contract/dates';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';

interface DatedCardProps {
  /** Shown opposite the date. */
  leading: ReactNode;
  date: IsoDate;
  text: string;
}

export function DatedCard({ leading, date, text }: DatedCardProps): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        {leading}
        <Text variant="caption">{formatDate(date)}</Text>
      </Row>
      {text ? <Text>{text}</Text> : null}
    </Card>
  );
}
