import type { BatteryAmount, DeviceSnapshot } from 'src/types/device';
import { formatDuration, MINUTE_MS } from 'src/utils/format/duration';
import { formatCelsius } from 'src/utils/format/hardware';
import { formatCount, trimDecimals, withUnit } from 'src/utils/format/numbers';
import {
  fact,
  field,
  onOrOff,
  verbatim,
  yesOrNo,
  type Fact,
  type FactGroup,
  type Reason,
  type Wording,
} from './fact';

const formatAmount =
  (unit: string) =>
  ({ amount, unitKnown }: BatteryAmount, { t }: Wording): string =>
    unitKnown
      ? withUnit(trimDecimals(amount, amount < 10 ? 2 : 0), unit)
      : t('facts.value.unitUnknown', { amount });

const wattsOf = ({
  batteryVoltage: voltage,
  batteryCurrent: current,
}: DeviceSnapshot): number | null =>
  voltage && !voltage.wholeVolts && current?.unitKnown
    ? (voltage.volts * current.amount) / 1000
    : null;

const whyNoPower = ({
  batteryVoltage,
  batteryCurrent,
}: DeviceSnapshot): Reason | null => {
  if (batteryVoltage?.wholeVolts) return 'coarseVoltage';
  return batteryCurrent?.unitKnown === false ? 'currentUnitUnknown' : null;
};

/** A missing battery explains every value that it would have given. */
const ofTheBattery = (facts: Fact[]): Fact[] =>
  facts.map(declared => ({
    ...declared,
    whyUnavailable: snapshot =>
      snapshot.batteryPresent === false
        ? 'noBattery'
        : (declared.whyUnavailable?.(snapshot) ?? null),
  }));

export const BATTERY_FACTS: FactGroup[] = [
  {
    id: 'charge',
    facts: ofTheBattery([
      field('battery.level', 'battery', 'batteryPct', percent => `${percent}%`),
      fact({
        id: 'battery.state',
        from: ['battery'],
        read: ({ chargingState }) =>
          chargingState === 'unknown' ? null : chargingState,
        format: (state, { t }) => t(`facts.chargingState.${state}`),
      }),
      field('battery.source', 'battery', 'powerSource', (source, { t }) =>
        t(`facts.powerSource.${source}`),
      ),
      field(
        'battery.timeToFull',
        'battery',
        'timeToFullMs',
        (timeMs, { t }) =>
          t('facts.value.about', {
            value: formatDuration(Math.ceil(timeMs / MINUTE_MS) * MINUTE_MS, t),
          }),
        {
          minApi: 28,
          whyUnavailable: ({ chargingState }) =>
            chargingState === 'charging' || chargingState === 'unknown'
              ? null
              : 'notCharging',
        },
      ),
      field('battery.charge', 'battery', 'batteryCharge', formatAmount('mAh')),
    ]),
  },
  {
    id: 'electrical',
    facts: ofTheBattery([
      field('battery.temperature', 'battery', 'batteryTempC', formatCelsius),
      field(
        'battery.voltage',
        'battery',
        'batteryVoltage',
        ({ volts, wholeVolts }, { t }) =>
          wholeVolts
            ? t('facts.value.about', { value: withUnit(volts, 'V') })
            : withUnit(volts.toFixed(2), 'V'),
      ),
      field(
        'battery.current',
        'battery',
        'batteryCurrent',
        formatAmount('mA'),
        {
          caveat: ({ unitKnown }, { t }) =>
            unitKnown ? null : t('facts.caveat.unplugToLearnUnit'),
        },
      ),
      field(
        'battery.averageCurrent',
        'battery',
        'batteryAverageCurrent',
        formatAmount('mA'),
      ),
      fact({
        id: 'battery.power',
        from: ['battery'],
        read: wattsOf,
        format: watts => withUnit(watts.toFixed(2), 'W'),
        note: 'power',
        whyUnavailable: whyNoPower,
      }),
    ]),
  },
  {
    id: 'condition',
    facts: ofTheBattery([
      field(
        'battery.health',
        'battery',
        'batteryHealth',
        (health, { t }) => t(`facts.health.${health}`),
        {
          note: 'health',
        },
      ),
      field('battery.cycles', 'battery', 'batteryCycles', formatCount, {
        minApi: 34,
        brief: (count, { t }) =>
          count > 0 ? t('facts.brief.cycles', { count }) : null,
        caveat: (count, { t }) =>
          count === 0 ? t('facts.caveat.zeroCycles') : null,
      }),
      field('battery.technology', 'battery', 'batteryTechnology', verbatim),
      field('battery.present', 'battery', 'batteryPresent', yesOrNo),
    ]),
  },
  {
    id: 'saving',
    facts: [
      field('battery.saver', 'battery', 'batterySaver', onOrOff),
      ...ofTheBattery([
        field('battery.low', 'battery', 'batteryLow', yesOrNo, { minApi: 28 }),
      ]),
    ],
  },
];
