import { useStore } from 'zustand';
import { useServices } from '../services';
import type { TrainingState } from './trainingState';

export function useTraining<T>(select: (state: TrainingState) => T): T {
  return useStore(useServices().training.store, select);
}
