import type {
  BatteryAmount,
  BatteryFields,
  ChargingState,
  CurrentUnit,
} from 'src/types/device';
import type { RawBattery } from 'src/types/readings';
import { named, textOf, within } from './values';

const STATES = {
  2: 'charging',
  3: 'discharging',
  4: 'notCharging',
  5: 'full',
} as const;
const SOURCES = {
  0: 'none',
  1: 'ac',
  2: 'usb',
  4: 'wireless',
  8: 'dock',
} as const;
const HEALTH = {
  2: 'good',
  3: 'overheat',
  4: 'dead',
  5: 'overVoltage',
  6: 'failure',
  7: 'cold',
} as const;

/** No phone carries 20 A or holds 20 Ah, so a number this large is in micro-units. */
const PROVES_MICRO = 20_000;
const LARGEST_MICRO = 50_000_000;

/** The sign of a current differs by maker, and 0 is what a missing meter reports. */
const sizeOf = (raw: RawBattery['currentNow']): number | null =>
  within(Math.abs(raw ?? 0), 1, LARGEST_MICRO);

/** Android promises µA, and many phones send mA. A lit, unplugged phone draws more than 20 mA. */
export const proveCurrentUnit = (
  raw: RawBattery,
  proved: CurrentUnit,
): CurrentUnit => {
  const size = raw.present === false ? null : sizeOf(raw.currentNow);
  if (size === null || proved === 'microamps') return proved;
  if (size >= PROVES_MICRO) return 'microamps';
  return raw.plugged === 0 ? 'milliamps' : proved;
};

const amountOf = (
  size: number | null,
  unit: CurrentUnit,
): BatteryAmount | null => {
  if (size === null) return null;
  return size >= PROVES_MICRO || unit === 'microamps'
    ? { amount: size / 1000, unitKnown: true }
    : { amount: size, unitKnown: unit === 'milliamps' };
};

const voltageOf = (
  raw: RawBattery['voltage'],
): BatteryFields['batteryVoltage'] => {
  const wholeVolts = within(raw, 2, 20);
  if (wholeVolts !== null) return { volts: wholeVolts, wholeVolts: true };
  const millivolts =
    within(raw, 2000, 20_000) ?? within((raw ?? 0) / 1000, 2000, 20_000);
  return millivolts === null
    ? null
    : { volts: millivolts / 1000, wholeVolts: false };
};

const percentOf = (raw: RawBattery): number | null => {
  const scale = within(raw.scale, 1);
  const level = within(raw.level, 0, scale ?? 0);
  return scale === null || level === null
    ? null
    : Math.round((level * 100) / scale);
};

const stateOf = (raw: RawBattery): ChargingState =>
  raw.plugged === 0 ? 'discharging' : (named(STATES, raw.status) ?? 'unknown');

export const normaliseBattery = (
  reading: RawBattery,
  currentUnit: CurrentUnit,
): BatteryFields => {
  // Without a battery, the other extras hold zeros that mean nothing.
  const raw = reading.present === false ? {} : reading;
  const chargingState = stateOf(raw);
  const tenthsC = within(raw.temperature, -500, 1200);
  return {
    batteryPresent: reading.present ?? null,
    powerSource: named(SOURCES, reading.plugged),
    batterySaver: reading.powerSaveMode ?? null,
    chargingState,
    batteryPct: percentOf(raw),
    batteryTempC: tenthsC === null ? null : tenthsC / 10,
    batteryVoltage: voltageOf(raw.voltage),
    batteryCurrent: amountOf(sizeOf(raw.currentNow), currentUnit),
    batteryAverageCurrent: amountOf(sizeOf(raw.currentAverage), currentUnit),
    // Phones that send mA mostly still count charge in µAh, so that proof does not carry over.
    batteryCharge: amountOf(
      within(raw.chargeCounter, 1, LARGEST_MICRO),
      'unknown',
    ),
    batteryHealth: named(HEALTH, raw.health),
    batteryTechnology: textOf(raw.technology),
    batteryCycles: within(raw.cycleCount, 0, 20_000),
    timeToFullMs:
      chargingState === 'charging' ? within(raw.chargeTimeRemaining, 1) : null,
    batteryLow: raw.batteryLow ?? null,
  };
};
