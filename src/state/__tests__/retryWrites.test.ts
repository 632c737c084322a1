import { createMemoryLogbook } from '../../../dev/storage/memoryLogbook';
import { createMemoryStorage } from '../../../dev/storage/memoryStorage';
import { retryWrites } from '../retryWrites';

test('a write that the disk refused is saved by itself once there is room', () => {
  jest.useFakeTimers();
  const storage = createMemoryStorage();
  const logbook = createMemoryLogbook({ storage, faults: { report: () => {} } });
  retryWrites(logbook, { onForeground: () => () => {} });

  storage.setDiskFull(true);
  logbook.settings.update({ massUnit: 'lb' });
  jest.advanceTimersByTime(10_000);
  storage.setDiskFull(false);
  jest.advanceTimersByTime(3000);

  expect(createMemoryLogbook({ storage }).settings.get().massUnit).toBe('lb');
  expect(jest.getTimerCount()).toBe(0);
});
