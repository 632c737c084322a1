type FaultArea = 'bluetooth' | 'storage' | 'sync' | 'screen' | 'device';

export interface FaultReporter {
  report(error: unknown, area: FaultArea): void;
}
