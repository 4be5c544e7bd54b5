import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Column, Divider, Row } from '@/components/layout';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import type { CertificateText } from './certificate-text';

const LOGO_SIZE = 52;

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  names: { alignSelf: 'stretch' },
  field: { columnGap: SPACING.md },
  value: { marginLeft: 'auto', textAlign: 'right' },
});

export function CertificateCard({ text }: { text: CertificateText }): ReactNode {
  return (
    <Card variant="feature">
      <Column gap="lg" align="center" style={styles.header}>
        <Logo size={LOGO_SIZE} />
        <Text role="heading" variant="overline" color="muted" isCentered>
          {text.heading}
        </Text>
        <Column gap="xs" style={styles.names}>
          <Text variant="number" isCentered>
            {text.holderName}
          </Text>
          <Text variant="section" color="primary" isCentered>
            {text.title}
          </Text>
        </Column>
      </Column>
      <Divider />
      <Column>
        {text.fields.map(({ label, value }) => (
          <Row key={label} gap="xs" justify="space-between" isWrapping style={styles.field}>
            <Text variant="caption">{label}</Text>
            <Text variant="strong" selectable style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <Text variant="caption" isCentered>
        {text.disclaimer}
      </Text>
    </Card>
  );
}
