import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { DatabaseWork } from '../database/createDatabase';
import { useDependencies } from './DependenciesContext';

export type Query<Data> = {
  /** Undefined until the first load. The previous data stays during a reload. */
  data: Data | undefined;
  hasFailed: boolean;
  reloadData: () => void;
};

/**
 * Runs `readData` when the screen gains focus, and after each commit while it has focus.
 * `readData` must keep its identity between renders.
 */
export function useDatabaseQuery<Data>(readData: DatabaseWork<Data>): Query<Data> {
  const { database } = useDependencies();
  const navigation = useNavigation();
  const [data, setData] = useState<Data>();
  const [hasFailed, setHasFailed] = useState(false);
  const latestRequestIdRef = useRef(0);

  const reloadData = useCallback(async () => {
    const requestId = ++latestRequestIdRef.current;
    try {
      const result = await database.runRead(readData);
      if (requestId !== latestRequestIdRef.current) return;
      setData(result);
      setHasFailed(false);
    } catch {
      if (requestId === latestRequestIdRef.current) setHasFailed(true);
    }
  }, [database, readData]);

  useFocusEffect(
    useCallback(() => {
      void reloadData();
      let timer: ReturnType<typeof setTimeout> | undefined;
      // The timer lets a screen that closes after its save skip the reload.
      const unsubscribe = database.subscribeToCommits(() => {
        clearTimeout(timer);
        timer = setTimeout(() => navigation.isFocused() && reloadData());
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [database, navigation, reloadData]),
  );

  return { data, hasFailed, reloadData };
}
