import type { Services } from '../../src/state/services/Services';
import type { FakeServices } from './createFakeServices';

/** `error` fails one operation. `crash` also fails every later one. */
export const FAILURE_MODES = ['error', 'crash'] as const;

export type FailureMode = (typeof FAILURE_MODES)[number];

export type Fault = { failureMode: FailureMode; operationIndex: number };

/** Wraps every file and SQL operation of `services`, so that it is counted and can fail. */
export function createFaultInjector(services: FakeServices) {
  let fault: Fault | null = null;
  let operationCount = 0;

  function isFailing(operationIndex: number) {
    if (fault?.failureMode === 'crash') return operationIndex >= fault.operationIndex;
    return operationIndex === fault?.operationIndex;
  }

  function writePartialCopy(sourcePath: string, targetPath: string) {
    const { files } = services.fileStore;
    const bytes = files.get(sourcePath);
    if (bytes && !files.has(targetPath)) files.set(targetPath, bytes.subarray(0, bytes.length / 2));
  }

  function wrapService<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, member]) => {
      if (typeof member !== 'function') return [name, member];
      const runOperation = async (...parameters: [string, string]) => {
        const operationIndex = operationCount++;
        if (!isFailing(operationIndex)) return member(...parameters);
        if (name === 'copyFile' && operationIndex === fault?.operationIndex) {
          writePartialCopy(...parameters);
        }
        throw new Error(`Injected failure of ${name} at operationIndex ${operationIndex}`);
      };
      return [name, runOperation];
    });
    return Object.fromEntries(entries);
  }

  const faultyServices: Services = {
    ...services,
    openSqlDriver: async () => wrapService(services.sqlDriver),
    fileStore: wrapService(services.fileStore),
    zipArchiver: wrapService(services.zipArchiver),
    pdfRenderer: wrapService(services.pdfRenderer),
    imageProcessor: wrapService(services.imageProcessor),
  };
  return {
    faultyServices,
    getOperationCount: () => operationCount,
    /** Restarts the operation count. A null `nextFault` counts without failing. */
    scheduleFault: (nextFault: Fault | null) => {
      fault = nextFault;
      operationCount = 0;
    },
  };
}
