import fc from 'fast-check';
import { USAGE_EVENT } from 'src/services/apps/foregroundSpans';
import { foldUsage, readUsage } from 'src/services/apps/usage';
import { DAY_MS, HOUR_MS, MINUTE_MS } from 'src/utils/format/duration';
import { startPhone } from './fixtures/standIns';

const NOW = Date.UTC(2026, 9, 10, 12);
const SEEDED = { seed: 24, numRuns: 300 };
const ACTIVITIES = ['mail/Inbox', 'mail/Compose', 'maps/Main', 'android/null'];

const hoursAgo = hours => NOW - hours * HOUR_MS;

/** Each event is [hours ago, type, activity]. */
const fold = (events, lastUses = []) =>
  foldUsage(
    {
      lastUses,
      activities: ACTIVITIES,
      events: events.flatMap(([hours, type, activity = 'android/null']) => [
        Math.round(hoursAgo(hours)),
        USAGE_EVENT[type],
        ACTIVITIES.indexOf(activity),
      ]),
    },
    NOW,
  );

const [INBOX, COMPOSE, MAPS] = ACTIVITIES;

test.each([
  [
    'a span inside the window',
    2,
    [
      [5, 'resumed', INBOX],
      [3, 'paused', INBOX],
    ],
  ],
  [
    'a span across its start',
    1,
    [
      [27, 'resumed', INBOX],
      [23, 'paused', INBOX],
    ],
  ],
  [
    'a span before it',
    0,
    [
      [30, 'resumed', INBOX],
      [25, 'paused', INBOX],
    ],
  ],
  ['a span that is still open', 2, [[2, 'resumed', INBOX]]],
  ['a span over all of it', 24, [[40, 'resumed', INBOX]]],
  [
    'overlapping activities',
    5,
    [
      [9, 'resumed', INBOX],
      [8, 'resumed', COMPOSE],
      [6, 'paused', INBOX],
      [4, 'paused', COMPOSE],
    ],
  ],
  [
    'another app in split screen',
    3,
    [
      [9, 'resumed', INBOX],
      [8, 'resumed', MAPS],
      [7, 'paused', MAPS],
      [6, 'paused', INBOX],
    ],
  ],
  [
    'a shutdown',
    1,
    [
      [9, 'resumed', INBOX],
      [8, 'shutdown'],
      [2, 'startup'],
    ],
  ],
  [
    'a flat battery',
    1,
    [
      [9, 'resumed', INBOX],
      [8.5, 'resumed', COMPOSE],
      [8, 'paused', INBOX],
      [2, 'startup'],
    ],
  ],
  [
    'the screen going off',
    1,
    [
      [9, 'resumed', INBOX],
      [8, 'screenOff'],
      [3, 'paused', INBOX],
    ],
  ],
  [
    'a stop without a pause',
    1,
    [
      [9, 'resumed', INBOX],
      [8, 'stopped', INBOX],
    ],
  ],
  [
    'the late stop of a twin screen',
    4,
    [
      [9, 'resumed', INBOX],
      [8, 'paused', INBOX],
      [8, 'resumed', INBOX],
      [7, 'stopped', INBOX],
      [5, 'paused', INBOX],
    ],
  ],
  ['a pause without a resume', 0, [[3, 'paused', INBOX]]],
  [
    'a clock set back',
    4,
    [
      [9, 'resumed', INBOX],
      [6, 'paused', INBOX],
      [8, 'resumed', INBOX],
      [5, 'paused', INBOX],
    ],
  ],
])('%s counts %d h', (_, hours, events) => {
  expect(fold(events).get('mail')?.foregroundMs24h ?? 0).toBe(hours * HOUR_MS);
});

test('last used is the latest believable time in the buckets and events', () => {
  const use = (packageName, lastTimeUsed) => ({ packageName, lastTimeUsed });
  const usage = fold(
    [
      [5, 'resumed', INBOX],
      [3, 'paused', INBOX],
    ],
    [
      use('mail', hoursAgo(90)),
      use('maps', hoursAgo(70)),
      use('maps', hoursAgo(9000)),
      use('maps', hoursAgo(-50)),
      use('never', 0),
      use('unsetClock', 86_000),
    ],
  );
  expect(
    [...usage.values()].map(app => [app.packageName, app.lastUsedAt]),
  ).toEqual([
    ['mail', hoursAgo(3)],
    ['maps', hoursAgo(70)],
    ['never', null],
    ['unsetClock', null],
  ]);
});

test('the figure equals a count of the minutes in which any activity was open', () => {
  const visit = fc.record({
    minute: fc.integer({ min: 1, max: 2880 }),
    type: fc.constantFrom(
      'resumed',
      'resumed',
      'paused',
      'paused',
      'screenOff',
      'shutdown',
    ),
    activity: fc.constantFrom(INBOX, COMPOSE, MAPS),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(visit, {
        selector: event => event.minute,
        size: 'medium',
      }),
      events => {
        events.sort((one, other) => other.minute - one.minute);
        const byMinute = new Map(events.map(event => [event.minute, event]));
        const open = new Set();
        let minutes = 0;
        for (let minute = 2880; minute > 0; minute--) {
          const { type, activity } = byMinute.get(minute) ?? {};
          if (type === 'resumed') open.add(activity);
          else if (type === 'paused') open.delete(activity);
          else if (type) open.clear();
          if (minute <= 1440 && (open.has(INBOX) || open.has(COMPOSE)))
            minutes++;
        }
        const usage = fold(
          events.map(({ minute, type, activity }) => [
            minute / 60,
            type,
            activity,
          ]),
        );
        expect(usage.get('mail')?.foregroundMs24h ?? 0).toBe(
          minutes * MINUTE_MS,
        );
      },
    ),
    SEEDED,
  );
});

test('events in any order give between none and 24 hours', () => {
  const event = fc.tuple(
    fc.integer({ min: -5, max: 48 }),
    fc.constantFrom(...Object.keys(USAGE_EVENT)),
    fc.constantFrom(...ACTIVITIES),
  );
  fc.assert(
    fc.property(fc.array(event, { size: 'medium' }), events => {
      for (const usage of fold(events).values()) {
        expect(usage.foregroundMs24h).toBeGreaterThanOrEqual(0);
        expect(usage.foregroundMs24h).toBeLessThanOrEqual(DAY_MS);
        expect(usage.lastUsedAt).toBeLessThanOrEqual(NOW);
      }
    }),
    SEEDED,
  );
});

test('access off, no use, no answer and a failure are told apart', async () => {
  const { platform, apps } = startPhone();
  expect(await readUsage(platform)).toEqual({ status: 'accessOff' });

  apps.setUsageAccess(true);
  apps.loadSet('withheld');
  expect(await readUsage(platform)).toEqual({
    status: 'read',
    byPackage: new Map(),
  });

  apps.port.getUsage = async () => null;
  expect(await readUsage(platform)).toEqual({ status: 'unavailable' });

  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  apps.port.getUsage = () => Promise.reject(new Error('binder died'));
  expect(await readUsage(platform)).toEqual({ status: 'unavailable' });
  warn.mockRestore();
});
