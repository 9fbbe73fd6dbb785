import { DAY_MS, HOUR_MS, MINUTE_MS } from 'src/utils/format/duration';
import type { Dump } from './dump';
import { drift, GIB, processorFiles } from './sampleParts';

const bootedAt = Date.now() - 3 * DAY_MS - 7 * HOUR_MS;
const PANEL = { width: 1080, height: 2340 };

/** A made-up current phone on which every fact has a value. It starts on the charger. */
export const readFlagship = (plugged: boolean | null): Dump => ({
  build: {
    MANUFACTURER: 'Sample',
    BRAND: 'sample',
    MODEL: 'Flagship Pro',
    BOARD: 'pineapple',
    DEVICE: 'kestrel',
    HARDWARE: 'qcom',
    BOOTLOADER: 'kestrel-16.2-1402',
    ID: 'BP2A.250605.031',
    DISPLAY: 'FP16_16.0.4.210(EU01)',
    FINGERPRINT:
      'sample/kestrel/kestrel:16/BP2A.250605.031/14020417:user/release-keys',
    TYPE: 'user',
    TAGS: 'release-keys',
    RELEASE: '16',
    CODENAME: 'REL',
    INCREMENTAL: '14020417',
    SDK_INT: 36,
    SECURITY_PATCH: '2026-12-01',
    SUPPORTED_ABIS: ['arm64-v8a'],
    SUPPORTED_32_BIT_ABIS: [],
    TIME: Date.UTC(2026, 11, 9, 4, 17),
    SOC_MANUFACTURER: 'QTI',
    SOC_MODEL: 'SM8650',
    SKU: 'FP16-EU',
    ODM_SKU: 'unknown',
    MEDIA_PERFORMANCE_CLASS: 35,
  },
  files: {
    ...processorFiles(
      [
        { count: 2, part: '0xd80', minKHz: 364_800, maxKHz: 2_265_600 },
        { count: 3, part: '0xd81', minKHz: 499_200, maxKHz: 3_148_800 },
        { count: 2, part: '0xd81', minKHz: 499_200, maxKHz: 2_956_800 },
        { count: 1, part: '0xd82', minKHz: 480_000, maxKHz: 3_302_400 },
      ],
      {
        features:
          'fp asimd aes pmull sha1 sha2 crc32 atomics fphp asimdhp sha3 asimddp sha512 i8mm bf16 bti',
        governor: 'walt',
      },
    ),
    '/proc/meminfo':
      'MemTotal:       11350000 kB\nCached:          3890000 kB\nSwapTotal:       6291452 kB\nSwapFree:        4810000 kB\n',
    '/proc/self/mounts':
      '/dev/block/dm-7 / erofs ro 0 0\n/dev/block/dm-52 /data f2fs rw,lazytime 0 0\n',
  },
  system: {
    kernelRelease: '6.1.128-android14-11',
    vmVersion: '2.1.0',
    pageSize: 4096,
    radioVersion: 'MPSS.DE.5.0-02641,MPSS.DE.5.0-02641',
    languageTag: 'en-GB',
    timeZoneId: 'Asia/Seoul',
    timeZoneOffset: 9 * HOUR_MS,
    elapsedRealtime: Date.now() - bootedAt,
    uptimeMillis: Date.now() - bootedAt - 49 * HOUR_MS,
    thermalStatus: 0,
  },
  graphics: {
    renderer: 'Adreno (TM) 750',
    glEsVersion: 0x30002,
    vulkanVersion: 0x403000,
  },
  display: {
    ...PANEL,
    refreshRate: 120.00001,
    modes: [120.00001, 90, 60.000004, 120].map(refreshRate => ({
      ...PANEL,
      refreshRate,
    })),
    densityDpi: 420,
    xdpi: 415.636,
    ydpi: 418.563,
    logicalWidth: PANEL.width,
    logicalHeight: PANEL.height,
    windowWidth: PANEL.width,
    windowHeight: PANEL.height,
    hdrTypes: [2, 3, 4],
    maxLuminance: 1600,
    wideColorGamut: true,
    rotation: 0,
    brightnessMode: 1,
    screenOffTimeout: 2 * MINUTE_MS,
    fontScale: 1,
    displayCount: 1,
  },
  memory: {
    totalMem: 11_622_400_000,
    availMem: Math.round((4.6 + 0.45 * drift(41)) * GIB),
    advertisedMem: 12e9,
    threshold: 226_492_416,
    lowMemory: false,
    lowRamDevice: false,
    memoryClass: 256,
  },
  storage: {
    dataTotal: 237_400_000_000,
    dataAvailable: 141_900_000_000,
    deviceTotal: 256e9,
    volumes: [
      {
        description: 'USB drive',
        state: 'mounted',
        total: 63_831_000_000,
        available: 48_200_000_000,
      },
    ],
    emulated: true,
    encryptionStatus: 5,
  },
  battery: {
    level: 78,
    scale: 100,
    present: true,
    temperature: Math.round(313 + 6 * drift(70)),
    health: 2,
    technology: 'Li-ion',
    cycleCount: 212,
    chargeCounter: 3_744_000,
    batteryLow: false,
    powerSaveMode: false,
    ...(plugged === false
      ? {
          status: 3,
          plugged: 0,
          voltage: 4046,
          currentNow: Math.round(-412_000 + 90_000 * drift(11)),
          currentAverage: -398_000,
          chargeTimeRemaining: -1,
        }
      : {
          status: 2,
          plugged: 1,
          voltage: 4212,
          currentNow: Math.round(2_140_000 + 160_000 * drift(11)),
          currentAverage: 2_105_000,
          chargeTimeRemaining: 34 * MINUTE_MS,
        }),
  },
});
