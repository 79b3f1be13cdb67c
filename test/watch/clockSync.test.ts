import { createClockSync } from '@/lib/watch/clockSync';

test('the fastest round trip sets the offset', () => {
  const clockSync = createClockSync();

  // The watch is 5,000 ms ahead. The slow round trips lose all their time in one direction.
  clockSync.addResponse({ phoneTimeMs: 0, t: 5_600 }, 600);
  clockSync.addResponse({ phoneTimeMs: 1_000, t: 6_020 }, 1_040);
  clockSync.addResponse({ phoneTimeMs: 2_000, t: 7_000 }, 2_400);

  expect(clockSync.convertToPhoneTime(8_000)).toBe(3_000);
});

test('the offset follows an adjustment of the watch clock within five round trips', () => {
  const clockSync = createClockSync();
  clockSync.addResponse({ phoneTimeMs: 0, t: 5_000 }, 0);

  for (const phoneTimeMs of [100, 200, 300, 400, 500]) {
    clockSync.addResponse({ phoneTimeMs, t: phoneTimeMs + 9_020 }, phoneTimeMs + 40);
  }

  expect(clockSync.convertToPhoneTime(10_000)).toBe(1_000);
});
