import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { BackHandler, Linking } from 'react-native';
import type { BackButton, Haptics, LinkOpener, Preferences } from '../services/systemServices';

export const nativePreferences: Preferences = AsyncStorage;

export const nativeLinkOpener: LinkOpener = {
  // canOpenURL is not consulted: it fails for schemes that the native projects do not declare.
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};

export const nativeBackButton: BackButton = {
  interceptPresses: (listener) => {
    // BackHandler calls the newest handler first, and stops at the one that returns true.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};

export const nativeHaptics: Haptics = {
  playKeyPress: () => {
    selectionAsync().catch(() => undefined);
  },
};
