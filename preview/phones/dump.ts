import * as z from 'zod/mini';

export const MAX_DUMP_BYTES = 2 * 2 ** 20;

const text = z.string();
const number = z.number();
const flag = z.boolean();

/** Any field may be missing, and fields that the app does not read are ignored. */
const section = <Shape extends Record<string, z.ZodMiniType>>(shape: Shape) =>
  z.object(
    Object.fromEntries(
      Object.entries(shape).map(([name, type]) => [name, z.nullish(type)]),
    ) as {
      [Name in keyof Shape]: z.ZodMiniOptional<z.ZodMiniNullable<Shape[Name]>>;
    },
  );

const all = <const Names extends string[], Type>(type: Type, names: Names) =>
  Object.fromEntries(names.map(name => [name, type])) as Record<
    Names[number],
    Type
  >;

const MODE = all(number, ['width', 'height', 'refreshRate']);

const READINGS = {
  build: section({
    ...all(text, [
      'MANUFACTURER',
      'BRAND',
      'MODEL',
      'BOARD',
      'DEVICE',
      'HARDWARE',
      'BOOTLOADER',
      'ID',
      'DISPLAY',
      'FINGERPRINT',
      'TYPE',
      'TAGS',
      'RELEASE',
      'CODENAME',
      'INCREMENTAL',
      'SECURITY_PATCH',
      'SOC_MANUFACTURER',
      'SOC_MODEL',
      'SKU',
      'ODM_SKU',
    ]),
    ...all(number, ['SDK_INT', 'TIME', 'MEDIA_PERFORMANCE_CLASS']),
    ...all(z.array(text), ['SUPPORTED_ABIS', 'SUPPORTED_32_BIT_ABIS']),
  }),
  files: z.record(text, z.nullish(text)),
  system: section({
    ...all(text, [
      'kernelRelease',
      'vmVersion',
      'radioVersion',
      'languageTag',
      'timeZoneId',
    ]),
    ...all(number, [
      'pageSize',
      'elapsedRealtime',
      'uptimeMillis',
      'timeZoneOffset',
      'thermalStatus',
    ]),
  }),
  graphics: section({
    renderer: text,
    glEsVersion: number,
    vulkanVersion: number,
  }),
  display: section({
    ...MODE,
    ...all(number, [
      'densityDpi',
      'xdpi',
      'ydpi',
      'logicalWidth',
      'logicalHeight',
      'windowWidth',
      'windowHeight',
      'maxLuminance',
      'rotation',
      'brightnessMode',
      'screenOffTimeout',
      'fontScale',
      'displayCount',
    ]),
    modes: z.array(section(MODE)),
    hdrTypes: z.array(number),
    wideColorGamut: flag,
  }),
  memory: section({
    ...all(number, [
      'totalMem',
      'availMem',
      'advertisedMem',
      'threshold',
      'memoryClass',
    ]),
    ...all(flag, ['lowMemory', 'lowRamDevice']),
  }),
  storage: section({
    ...all(number, [
      'dataTotal',
      'dataAvailable',
      'deviceTotal',
      'encryptionStatus',
    ]),
    volumes: z.array(
      section({
        description: text,
        state: text,
        total: number,
        available: number,
      }),
    ),
    emulated: flag,
  }),
  battery: section({
    ...all(number, [
      'level',
      'scale',
      'status',
      'plugged',
      'temperature',
      'voltage',
      'health',
      'cycleCount',
      'currentNow',
      'currentAverage',
      'chargeCounter',
      'chargeTimeRemaining',
    ]),
    ...all(flag, ['present', 'batteryLow', 'powerSaveMode']),
    technology: text,
  }),
};

const DUMP = section({ name: text, ...READINGS });
const LABEL_KEYS = ['name', 'source', 'expect'];

/** What Android would answer, before any cleaning. */
export type Dump = z.infer<typeof DUMP>;

/** Throws an error whose message is one line that says what is wrong. */
export const parseDump = (bytes: Uint8Array): Dump => {
  if (bytes.length > MAX_DUMP_BYTES) throw new Error('it is larger than 2 MB');
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new Error('it is not JSON in UTF-8');
  }
  const { data, error } = DUMP.safeParse(json);
  if (!data) {
    const [issue] = error.issues;
    const expected =
      issue && 'expected' in issue ? issue.expected : 'other value';
    throw new Error(
      `${issue?.path.join('.') || 'its content'} should be of type ${expected}`.replace(
        /\s+/g,
        ' ',
      ),
    );
  }
  const keys = Object.keys(json as object);
  if (
    !keys.some(key => key in READINGS) &&
    keys.some(key => !LABEL_KEYS.includes(key))
  ) {
    throw new Error(`it has none of ${Object.keys(READINGS).join(', ')}`);
  }
  return data;
};
