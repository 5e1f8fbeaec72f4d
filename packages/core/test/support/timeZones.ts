import { beforeEach, describe, expect, vi } from 'vitest';

/** `Date.getTimezoneOffset` on 15 January and 15 July 2024. Santiago's DST skips midnight. */
const OFFSET_MINUTES_BY_ZONE = {
  UTC: [0, 0],
  'America/Chicago': [360, 300],
  'Pacific/Auckland': [-780, -720],
  'America/Santiago': [180, 240],
};

/** Defines the suite once per time zone. Each test fails unless its zone is in force. */
export function describeInTimeZones(defineSuite) {
  describe.each(Object.entries(OFFSET_MINUTES_BY_ZONE))('in %s', (timeZone, expectedOffsets) => {
    beforeEach(() => {
      vi.stubEnv('TZ', timeZone);
      const offsets = [0, 6].map((month) => new Date(2024, month, 15).getTimezoneOffset());
      expect(offsets).toEqual(expectedOffsets);
    });
    defineSuite();
  });
}
