import type { RawApp } from 'src/types/apps';
import type { Platform } from 'src/types/platform';
import { DAY_MS } from 'src/utils/format/duration';

const PLAY = 'com.android.vending';
const SYSTEM_IMAGE_TIME = 1_230_768_000_000;
const NEWEST_UPDATE = Date.UTC(2026, 8, 28, 9, 41);

const FROM_SYSTEM_IMAGE = {
  firstInstallTime: SYSTEM_IMAGE_TIME,
  lastUpdateTime: SYSTEM_IMAGE_TIME,
  installer: null,
};

type Sample = [
  label: string | null,
  packageName: string,
  versionName: string | null,
  differences?: Partial<RawApp>,
];

// Versions and dates are made up. The later entries are the oddities that real phones hold.
const SAMPLES: Sample[] = [
  ['Chrome', 'com.android.chrome', '141.0.7390.70', { firstInstallTime: 0 }],
  ['카카오톡', 'com.kakao.talk', '25.8.2'],
  ['YouTube', 'com.google.android.youtube', '20.39.41'],
  ['Camera', 'com.google.android.GoogleCamera', '9.9.106'],
  ['Maps', 'com.google.android.apps.maps', '25.40.03'],
  ['Gmail', 'com.google.android.gm', '2026.09.21'],
  ['네이버 지도', 'com.nhn.android.nmap', '5.36.1'],
  ['Photos', 'com.google.android.apps.photos', '7.48.0'],
  ['토스', 'viva.republica.toss', '5.228.0'],
  ['Spotify', 'com.spotify.music', '9.0.84'],
  ['Calendar', 'com.google.android.calendar', '2026.38.1'],
  ['Google Play Store', PLAY, '48.2.19', { firstInstallTime: 0 }],
  ['Calculator', 'com.google.android.calculator', '9.0', FROM_SYSTEM_IMAGE],
  ['Settings', 'com.android.settings', '16', FROM_SYSTEM_IMAGE],
  ['Clock', 'com.google.android.deskclock', '8.2'],
  ['CamScanner', 'com.intsig.camscanner', '6.98.0'],
  ['B612', 'com.linecorp.b612.android', '14.2.10'],
  ['SNOW', 'com.campmobile.snow', '14.3.5'],
  ['eBay', 'com.ebay.mobile', '6.226.0'],
  [
    '당근',
    'com.towneers.www',
    '25.39.1',
    { installer: 'com.skt.skaf.A000Z00040' },
  ],
  [
    'Termux',
    'com.termux',
    '0.118.3',
    { installer: 'org.fdroid.fdroid', targetSdkVersion: 28 },
  ],
  [
    'Field Notes (debug)',
    'com.example.fieldnotes',
    null,
    { installer: null, versionCode: '9007199254740993', minSdkVersion: null },
  ],
  [
    'Église et Patrimoine:\nthe complete illustrated guide',
    'com.example.heritage.guide.illustrated.complete',
    '3.1.0-beta.4+build.20260912',
    { installer: 'com.example.companyportal' },
  ],
  [
    null,
    'com.example.unlabelled',
    '1.0',
    { installer: 'com.google.android.packageinstaller' },
  ],
];

const rawAppOf = (
  [label, packageName, versionName, differences]: Sample,
  index: number,
): RawApp => {
  // Scattered, so that the order by update differs from the order above.
  const lastUpdateTime = NEWEST_UPDATE - ((index * 37) % 211) * 1.1 * DAY_MS;
  return {
    packageName,
    label,
    versionName,
    versionCode: String(104_729 + index * 7919),
    firstInstallTime: Math.round(lastUpdateTime - 190.3 * DAY_MS),
    lastUpdateTime: Math.round(lastUpdateTime),
    installer: PLAY,
    targetSdkVersion: 36 - (index % 3),
    minSdkVersion: 21 + (index % 4),
    ...differences,
  };
};

export const SAMPLE_APPS: RawApp[] = SAMPLES.map(rawAppOf);

export const ownApp = ({ packageName, version }: Platform['app']): RawApp =>
  rawAppOf(
    [
      'Device Sensor Inspector',
      packageName,
      version,
      {
        installer: null,
        versionCode: '1',
        targetSdkVersion: 36,
        minSdkVersion: 24,
      },
    ],
    3,
  );

const WORDS = [
  ['Quick', 'Daily', 'pocket', 'Simple', 'Éclair', 'Open', 'Night', 'Zen'],
  ['Camera', 'Notes', 'Radio', 'Weather', 'Wallet', 'Reader', 'Timer'],
  ['우리', '간편', '오늘의', '스마트', '나만의', '모두의', '하루', '빠른'],
  ['카메라', '메모', '라디오', '날씨', '가계부', '사전', '지도'],
] as [string[], string[], string[], string[]];

/** Made-up apps, every other one with a Korean label. */
export const manyApps = (count: number): RawApp[] =>
  Array.from({ length: count }, (_, index) => {
    const words = index % 2 ? WORDS.slice(2) : WORDS.slice(0, 2);
    const name = words.map(list => list[(index >> 1) % list.length]).join(' ');
    const serial = (index * 7919) % 10_007;
    return rawAppOf(
      [
        `${name} ${serial}`,
        `com.example.maker${index % 97}.app${index}`,
        `1.${index % 40}`,
      ],
      index,
    );
  });
