import { CLOUD_FORMAT, type CloudWrite } from '@/ports/cloud';

export const marker = (id: string, revision = 1) => ({
  id,
  updatedAt: '2026-03-02T10:00:00.000Z',
  deleted: true as const,
  format: CLOUD_FORMAT,
  revision,
  moves: 0,
  sampleBytes: 0,
});

export const markerWrite = (id: string, revision?: number): CloudWrite => ({
  collection: 'reps',
  id,
  document: marker(id, revision),
});
