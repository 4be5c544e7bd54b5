import { buildQrValue, type StaffCard } from '@sonbit/contract/staff-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { TimeZoneNote } from '@/components/time-zone-note';
import { useFormatter } from '@/lib/format';
import { CompactFontScale } from '@/theme/font-scale';
import { FIXED_COLORS } from '@/theme/palettes';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsCardExpired } from './use-staff-card';

const QrCode = lazy(() => import('./qr-code.lazy'));

// The compact sizes keep the whole code in view on a short screen.
const REGULAR_SIZES = { photo: 128, qrCode: 176 };
const COMPACT_SIZES = { photo: 72, qrCode: 128 };
const REGULAR_MIN_WINDOW_HEIGHT = 780;
const MAX_CARD_WIDTH = 440;

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CARD_WIDTH,
    borderRadius: RADIUS.sheet,
  },
  band: { padding: SPACING.lg, backgroundColor: colors.primary },
  bandExtension: {
    position: 'absolute',
    top: -1,
    right: 0,
    bottom: '50%',
    left: 0,
    backgroundColor: colors.primary,
  },
  photoRing: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.surface },
  body: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm },
  status: { flexGrow: 1, alignSelf: 'stretch' },
  quietZone: { padding: SPACING.xl, borderRadius: RADIUS.card, backgroundColor: FIXED_COLORS.paper },
}));

function CardStatus({ card, qrCodeSize }: { card: StaffCard; qrCodeSize: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateWith } = useFormatter();
  const isExpired = useIsCardExpired(card);
  const { organizationCode, staffNumber, validUntil } = card;
  const date = validUntil && formatDateWith(validUntil, { year: 'numeric', month: 'short', day: 'numeric' });

  if (isExpired) {
    return (
      <>
        <IconTile icon={ShieldX} tone="danger" size={64} />
        <Text variant="question" color="danger">
          {t('staffCard.expired')}
        </Text>
        <Text color="muted" isCentered>
          {t('staffCard.expiredHint', { date })}
        </Text>
      </>
    );
  }
  return (
    <>
      {staffNumber ? (
        <View accessible role="img" aria-label={t('staffCard.qrCode')} style={styles.quietZone}>
          <Suspense fallback={<View style={{ width: qrCodeSize, height: qrCodeSize }} />}>
            <QrCode
              value={buildQrValue(organizationCode, staffNumber)}
              size={qrCodeSize}
              color={FIXED_COLORS.print}
              backgroundColor={FIXED_COLORS.paper}
            />
          </Suspense>
        </View>
      ) : (
        <Text color="muted" isCentered>
          {t('staffCard.noStaffNumber')}
        </Text>
      )}
      {date ? <Pill icon={ShieldCheck} tone="success" label={t('staffCard.validUntil', { date })} /> : null}
    </>
  );
}

/** The two names are large already, and at full font scale would push the code out of view. */
export function CardFace({ card, photoUri }: { card: StaffCard; photoUri: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sizes = useWindowDimensions().height < REGULAR_MIN_WINDOW_HEIGHT ? COMPACT_SIZES : REGULAR_SIZES;
  const { organizationName, displayName, role, staffNumber, validUntil } = card;
  return (
    <Card variant="flush" style={styles.card}>
      <View style={styles.band}>
        <CompactFontScale>
          <Text variant="section" color="onSolid" isCentered>
            {organizationName}
          </Text>
        </CompactFontScale>
      </View>
      <Column align="center">
        <View style={styles.bandExtension} />
        <View style={styles.photoRing}>
          <Avatar name={displayName} uri={photoUri} size={sizes.photo} />
        </View>
      </Column>
      <Column style={styles.body}>
        <Column gap="xs" align="center">
          <CompactFontScale>
            <Text variant="title" isCentered>
              {displayName}
            </Text>
          </CompactFontScale>
          {role ? (
            <Text color="muted" isCentered>
              {role}
            </Text>
          ) : null}
          {staffNumber ? <Pill tone="primary" label={t('staffCard.staffNumber', { staffNumber })} /> : null}
        </Column>
        <Column align="center" justify="center" style={styles.status}>
          <CardStatus card={card} qrCodeSize={sizes.qrCode} />
          {validUntil ? <TimeZoneNote /> : null}
        </Column>
      </Column>
    </Card>
  );
}
