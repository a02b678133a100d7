import { useCallback, useEffect, useState } from 'react';
import { launchApp } from '../actions/launchApp';
import type { Dependencies } from '../services/Dependencies';
import type { Services } from '../services/Services';

type Launch =
  | { status: 'pending' }
  | { status: 'ready'; dependencies: Dependencies }
  | { status: 'failed'; error: unknown };

export function useLaunch(services: Services): { launch: Launch; startLaunch: () => void } {
  const [launch, setLaunch] = useState<Launch>({ status: 'pending' });
  const startLaunch = useCallback(() => {
    launchApp(services).then(
      (dependencies) => setLaunch({ status: 'ready', dependencies }),
      (error: unknown) => setLaunch({ status: 'failed', error }),
    );
  }, [services]);
  useEffect(startLaunch, [startLaunch]);
  return { launch, startLaunch };
}
