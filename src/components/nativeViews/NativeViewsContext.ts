import { createContext, useContext } from 'react';
import type { NativeViews } from './NativeViews';

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const nativeViews = useContext(NativeViewsContext);
  if (!nativeViews) throw new Error('useNativeViews requires a NativeViewsContext ancestor');
  return nativeViews;
}
