import dayjs from 'dayjs';
import type { DeviceSnapshot } from 'src/types/device';
import { formatDate } from 'src/utils/format/dates';
import { DAY_MS, formatDuration, MINUTE_MS } from 'src/utils/format/duration';
import { formatUtcOffset } from 'src/utils/format/hardware';
import { formatPercent } from 'src/utils/format/numbers';
import { distinct, textOf } from '../normalise/values';
import { androidVersionOf } from 'src/utils/androidVersions';
import { fact, field, verbatim, type FactGroup, type Wording } from './fact';

const formatDay = (day: string, { forReport, language }: Wording): string =>
  forReport ? day : formatDate(day, language);

/** Whole calendar days from the patch to today, wherever the phone is. */
const patchAgeOf = ({ securityPatch, capturedAt }: DeviceSnapshot) => {
  if (securityPatch === null) return null;
  const now = new Date(capturedAt);
  const days =
    (Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) -
      Date.parse(securityPatch)) /
    DAY_MS;
  return days >= 0 ? { securityPatch, days } : null;
};

const formatAge = (
  { securityPatch, days }: { securityPatch: string; days: number },
  { t }: Wording,
): string => {
  const months = dayjs(securityPatch)
    .add(days, 'day')
    .diff(securityPatch, 'month');
  if (months < 2) return t('facts.value.days', { count: days });
  if (months < 24) return t('facts.value.months', { count: months });
  const years = t('facts.value.years', { count: Math.floor(months / 12) });
  return months % 12 === 0
    ? years
    : `${years} ${t('facts.value.months', { count: months % 12 })}`;
};

/** Seconds are left out, so that the row is still between minutes. */
const wholeMinutes = (durationMs: number): number =>
  durationMs - (durationMs % MINUTE_MS);

const formatMinutes = (durationMs: number, { t }: Wording): string =>
  durationMs === 0
    ? t('facts.value.underAMinute')
    : formatDuration(durationMs, t);

export const OS_FACTS: FactGroup[] = [
  {
    id: 'android',
    facts: [
      field('os.version', 'build', 'osVersion', verbatim, {
        brief: version => `Android ${version}`,
      }),
      field('os.apiLevel', 'build', 'apiLevel', verbatim, {
        brief: level => `API ${level}`,
      }),
      field('os.securityPatch', 'build', 'securityPatch', formatDay),
      fact({
        id: 'os.patchAge',
        from: ['build'],
        read: patchAgeOf,
        format: formatAge,
        brief: (age, wording) =>
          wording.t('facts.brief.old', { age: formatAge(age, wording) }),
        whyUnavailable: ({ securityPatch }) =>
          securityPatch ? 'patchAfterToday' : null,
      }),
    ],
  },
  {
    id: 'build',
    facts: [
      field('os.buildId', 'build', 'buildId', verbatim),
      field('os.buildNumber', 'build', 'buildNumber', verbatim),
      field('os.buildDate', 'build', 'builtAt', (builtAt, wording) => {
        const [day = '', time = ''] = new Date(builtAt)
          .toISOString()
          .split('T');
        return `${formatDay(day, wording)} ${time.slice(0, 5)} UTC`;
      }),
      fact({
        id: 'os.buildType',
        from: ['build'],
        read: ({ buildType, buildTags }) =>
          textOf(distinct([buildType, buildTags]).join(', ')),
        format: verbatim,
      }),
      field('os.incremental', 'build', 'incremental', verbatim),
      field('os.codename', 'build', 'osCodename', (codename, { t }) =>
        codename === 'REL' ? t('facts.value.releaseBuild') : codename,
      ),
      field('os.fingerprint', 'build', 'fingerprint', verbatim),
    ],
  },
  {
    id: 'firmware',
    facts: [
      field('os.kernel', 'system', 'kernel', verbatim),
      field('os.bootloader', 'build', 'bootloader', verbatim),
      field('os.baseband', 'status', 'baseband', verbatim),
      field(
        'os.runtime',
        'system',
        'runtimeVersion',
        version => `ART ${version}`,
      ),
      field(
        'os.performanceClass',
        'build',
        'performanceClass',
        (level, { t }) => {
          if (level === 0) return t('facts.value.noneDeclared');
          // Classes are API levels from Android 11 on; lower numbers name no version.
          const version = level >= 30 && androidVersionOf(level);
          return version ? `${level} (Android ${version})` : String(level);
        },
        { minApi: 31 },
      ),
    ],
  },
  {
    id: 'session',
    facts: [
      fact({
        id: 'os.uptime',
        from: ['status'],
        read: ({ uptimeMs }) => uptimeMs && wholeMinutes(uptimeMs),
        format: formatMinutes,
      }),
      fact({
        id: 'os.deepSleep',
        from: ['status'],
        read: ({ deepSleepMs, uptimeMs }) =>
          deepSleepMs === null || !uptimeMs
            ? null
            : {
                sleptMs: wholeMinutes(deepSleepMs),
                share: formatPercent(deepSleepMs / uptimeMs),
              },
        format: ({ sleptMs, share }, wording) =>
          `${formatMinutes(sleptMs, wording)} (${share})`,
      }),
      field('os.language', 'status', 'languageTag', verbatim),
      fact({
        id: 'os.timeZone',
        from: ['status'],
        read: ({ timeZoneId, timeZoneOffsetMs }) =>
          timeZoneId === null ? null : { timeZoneId, timeZoneOffsetMs },
        format: ({ timeZoneId, timeZoneOffsetMs }) =>
          timeZoneOffsetMs === null
            ? timeZoneId
            : `${timeZoneId} (${formatUtcOffset(timeZoneOffsetMs)})`,
      }),
    ],
  },
];
