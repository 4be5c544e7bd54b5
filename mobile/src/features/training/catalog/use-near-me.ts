import type { Coordinates } from '@sonbit/contract/training-rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissionPrompt } from '@/components/use-permission-prompt';
import { showToast } from '@/lib/toast';

const MAX_POSITION_AGE_MS = 600_000;
const POSITION_TIMEOUT_MS = 15_000;

export interface NearMe {
  /** Set while the list is sorted by distance. */
  origin: Coordinates | undefined;
  isLocating: boolean;
  isDenied: boolean;
  toggleSort(): void;
  /** Render this in the screen. */
  sheet: ReactNode;
}

async function getDeviceCoordinates(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** expo-location has no timeout, and indoors a position may never arrive. */
function getCoordinatesWithTimeout(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    getDeviceCoordinates()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

export function useNearMe(): NearMe {
  const { t } = useTranslation();
  // A query, so that it is checked again when the app returns from Settings.
  const permissionQuery = useQuery({
    queryKey: ['location-permission'],
    queryFn: Location.getForegroundPermissionsAsync,
    networkMode: 'always',
    meta: { isTransient: true },
  });
  const locateDevice = useMutation({
    mutationFn: getCoordinatesWithTimeout,
    onError: () => showToast(t('training.location.failed'), 'danger'),
  });
  const message = t('training.location.message');
  const { ensurePermission, sheet } = usePermissionPrompt({
    permission: {
      getStatus: Location.getForegroundPermissionsAsync,
      request: () => Location.requestForegroundPermissionsAsync().finally(permissionQuery.refetch),
    },
    rationale: { icon: LocateFixed, title: t('training.location.title'), message },
    denied: { icon: MapPinOff, title: t('training.location.deniedTitle'), message },
    onGranted: () => locateDevice.mutate(),
  });

  const isDenied = permissionQuery.data?.status === Location.PermissionStatus.DENIED;
  // The permission can be revoked in Settings while the list is sorted by distance.
  const origin = isDenied ? undefined : locateDevice.data;
  return {
    origin,
    isLocating: locateDevice.isPending,
    isDenied,
    toggleSort: locateDevice.isPending || origin ? locateDevice.reset : ensurePermission,
    sheet,
  };
}
