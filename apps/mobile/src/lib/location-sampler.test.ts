import { FakeLocationService } from '../../../../dev/fake-device/fake-location-service';
import { sampleLocation } from './location-sampler';

const VENUE = { lat: 41, lng: 29, radiusMeters: 0 };
const METERS_PER_DEGREE = 111_195;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getLatitudeAt(distanceMeters) {
  return VENUE.lat + distanceMeters / METERS_PER_DEGREE;
}

/** Runs the clock to its end, and returns the sampled reading with the time that it took. */
async function runSampler(location, { place = VENUE, signal = new AbortController().signal } = {}) {
  const startTimeMs = Date.now();
  const result = sampleLocation(location, place, { signal, onStart: jest.fn() }).then((reading) => ({
    reading,
    durationMs: Date.now() - startTimeMs,
  }));
  await jest.runAllTimersAsync();
  return result;
}

function sampleReadings(readings, options) {
  return runSampler(new FakeLocationService({ position: { lat: 41, lng: 29 }, readings }), options);
}

function waitForTimeout(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

it('waits out a reading of 200 m accuracy, and takes one of 40 m at 3 s, 100 m away', async () => {
  const lat = getLatitudeAt(100);

  const result = await sampleReadings([
    { lat, accuracyMeters: 200 },
    { lat, accuracyMeters: 40, delayMs: 3000 },
    { lat, accuracyMeters: 5, delayMs: 4000 },
  ]);

  expect(result).toEqual({ reading: { lat, lng: 29, accuracyMeters: 40 }, durationMs: 3000 });
});

it('ends at 8 s without a reading', async () => {
  expect(await sampleReadings([])).toEqual({ reading: null, durationMs: 8000 });
});

it('takes the most accurate reading at 8 s when none passes, and ranks an unknown accuracy last', async () => {
  const readings = [0, 200, 90, -1, 300].map((accuracyMeters, index) => ({ accuracyMeters, delayMs: index * 1000 }));

  expect(await sampleReadings(readings)).toMatchObject({ reading: { accuracyMeters: 90 }, durationMs: 8000 });
});

it('discards a cached reading', async () => {
  expect(await sampleReadings([{ ageMs: 60_000 }])).toEqual({ reading: null, durationMs: 8000 });
});

it.each([
  ['an accuracy of 75 m', { accuracyMeters: 75 }, 0],
  ['an accuracy of 76 m', { accuracyMeters: 76 }, 8000],
  ['a mocked position', { isMocked: true }, 8000],
  ['a distance of 549 m', { lat: getLatitudeAt(549) }, 0],
  ['a distance of 552 m', { lat: getLatitudeAt(552) }, 8000],
])(
  'at a park of radius 400 m, stops early only for a passing reading: %s',
  async (_title, reading, expectedDurationMs) => {
    const { durationMs } = await sampleReadings([reading], { place: { ...VENUE, radiusMeters: 400 } });

    expect(durationMs).toBe(expectedDurationMs);
  },
);

it('counts the 8 s from the start of the watch, after a settings dialog', async () => {
  const location = { watchPosition: () => waitForTimeout(5000).then(() => ({ remove: jest.fn() })) };

  expect((await runSampler(location)).durationMs).toBe(13_000);
});

it('has no reading while location services are off', async () => {
  const location = { watchPosition: () => Promise.reject(new Error('Location services are disabled')) };

  expect(await runSampler(location)).toEqual({ reading: null, durationMs: 0 });
});

it.each([
  ['a passing reading', ({ onReading }) => onReading({ ...VENUE, accuracyMeters: 10, timestampMs: Date.now() }), 0],
  ['the timeout', () => undefined, 8000],
  ['a stream failure', ({ onError }) => setTimeout(onError, 1000), 1000],
  ['an abort', ({ controller }) => setTimeout(() => controller.abort(), 2000), 2000],
  ['an abort before the watch started', ({ controller }) => controller.abort(), 0],
])('stops the watch after %s', async (_title, triggerEnd, expectedDurationMs) => {
  const controller = new AbortController();
  const remove = jest.fn();
  const location = {
    async watchPosition(onReading, onError) {
      triggerEnd({ onReading, onError, controller });
      return { remove };
    },
  };

  const { durationMs } = await runSampler(location, { signal: controller.signal });

  expect(durationMs).toBe(expectedDurationMs);
  expect(remove).toHaveBeenCalledTimes(1);
});
