import { useForceUpdate, useInterval } from '@mantine/hooks';

const RENDER_INTERVAL_MS = 15_000;

const DATE_HEADER_RESOLUTION_MS = 1000;

let offsetMs = 0;

export function recordServerDate(dateHeader: string | null): void {
  if (dateHeader) {
    // Rounded up, so that an instant that the server has just written, such as a campaign's end, is in the past.
    offsetMs = Date.parse(dateHeader) + DATE_HEADER_RESOLUTION_MS - Date.now();
  }
}

/** Returns the server's time, whatever the device's clock says, and renders again as it advances. */
export function useServerNow(): Date {
  useInterval(useForceUpdate(), RENDER_INTERVAL_MS, { autoInvoke: true });
  return getServerNow();
}

export function getServerNow(): Date {
  return new Date(Date.now() + offsetMs);
}
