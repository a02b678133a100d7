import type { Locale } from '../../utils/model/locale';
import type { CameraPermission, PhotoLibrary } from '../services/imageServices';
import type { Clock, Haptics, LinkOpener } from '../services/systemServices';
import { useDependencies } from './DependenciesContext';

export function useLocale(): Locale {
  return useDependencies().locale;
}

export function useClock(): Clock {
  return useDependencies().clock;
}

export function useHaptics(): Haptics {
  return useDependencies().haptics;
}

export function useLinkOpener(): LinkOpener {
  return useDependencies().linkOpener;
}

export function usePhotoLibrary(): PhotoLibrary {
  return useDependencies().photoLibrary;
}

export function useCameraPermission(): CameraPermission {
  return useDependencies().cameraPermission;
}
