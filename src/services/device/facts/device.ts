import type { Core, DeviceSnapshot } from 'src/types/device';
import { formatKHz } from 'src/utils/format/hardware';
import { withUnit } from 'src/utils/format/numbers';
import { shortChipName, withMaker } from '../names';
import { clustersOf } from '../processor/clusters';
import {
  coreClockOf,
  formatClusterName,
  formatClusterRange,
  formatCoreClock,
} from '../processor/wording';
import {
  fact,
  field,
  listed,
  verbatim,
  yesOrNo,
  type FactGroup,
  type Wording,
} from './fact';

const chipOf = ({
  socManufacturer,
  socModel,
  kernelChipName,
}: DeviceSnapshot) => {
  // "QTI" is Qualcomm Technologies, Inc.
  if (socModel)
    return {
      maker: socManufacturer === 'QTI' ? 'Qualcomm' : socManufacturer,
      model: socModel,
    };
  return kernelChipName ? { maker: null, model: kernelChipName } : null;
};

const formatClusters = (cores: Core[], { t }: Wording): string =>
  clustersOf(cores)
    .map(cluster => {
      const range =
        formatClusterRange(cluster, t) ?? t('facts.value.clockUnavailable');
      return `${formatClusterName(cluster, t)}, ${range}`;
    })
    .join('\n');

/** Stated only when every core's limit is known, since a parked one may be the fastest. */
const formatTopClock = (cores: Core[]): string | null =>
  cores.some(core => core.maxKHz === null)
    ? null
    : formatKHz(Math.max(...cores.map(core => core.maxKHz ?? 0)));

export const DEVICE_FACTS: FactGroup[] = [
  {
    id: 'identity',
    facts: [
      field('device.manufacturer', 'build', 'manufacturer', verbatim),
      field('device.model', 'build', 'model', verbatim),
      field('device.brand', 'build', 'brand', verbatim),
      field('device.codename', 'build', 'deviceCodename', verbatim),
      field('device.board', 'build', 'board', verbatim),
      field('device.hardware', 'build', 'hardware', verbatim),
      field('device.sku', 'build', 'sku', verbatim, { minApi: 31 }),
    ],
  },
  {
    id: 'processor',
    facts: [
      fact({
        id: 'device.chip',
        from: ['build', 'processor'],
        read: chipOf,
        format: ({ maker, model }) => withMaker(maker, model),
        brief: ({ model }) => shortChipName(model),
      }),
      field('device.cores', 'processor', 'cpuCores', verbatim, {
        brief: (count, { t }) => t('facts.value.cores', { count }),
      }),
      fact({
        id: 'device.clusters',
        from: ['processor'],
        read: ({ cores }) =>
          cores?.some(core => core.design ?? core.maxKHz) ? cores : null,
        format: formatClusters,
        brief: formatTopClock,
      }),
      field('device.abis', 'build', 'cpuAbis', listed),
      field('device.runs32Bit', 'build', 'runs32Bit', yesOrNo),
      field('device.pageSize', 'system', 'pageSizeBytes', bytes =>
        withUnit(bytes / 1024, 'KB'),
      ),
      field('device.features', 'processor', 'cpuFeatures', names =>
        names.join(' '),
      ),
    ],
  },
  {
    id: 'graphics',
    facts: [
      field('device.gpu', 'graphics', 'gpu', verbatim),
      field('device.openGl', 'graphics', 'openGlVersion', verbatim),
      field(
        'device.vulkan',
        'graphics',
        'vulkanVersion',
        (version, { t }) => version || t('facts.value.notSupported'),
      ),
    ],
  },
  {
    id: 'now',
    facts: [
      field(
        'device.thermal',
        'status',
        'thermal',
        (level, { t }) => t(`facts.thermal.${level}`),
        {
          minApi: 29,
          note: 'thermal',
        },
      ),
      fact({
        id: 'device.coresOnline',
        from: ['clocks'],
        read: ({ onlineCores, cpuCores }) =>
          onlineCores && { online: onlineCores.length, cpuCores },
        format: ({ online, cpuCores }) =>
          cpuCores ? `${online} / ${cpuCores}` : String(online),
      }),
      field('device.governor', 'clocks', 'governors', listed),
      fact({
        id: 'device.coreClocks',
        from: ['processor', 'clocks'],
        read: snapshot => {
          const { cores, clockKHzByCore } = snapshot;
          if (clockKHzByCore === null) return null;
          const indexes =
            cores?.map(core => core.index) ??
            Object.keys(clockKHzByCore).map(Number);
          return indexes.map(index => ({
            index,
            clock: coreClockOf(snapshot, index),
          }));
        },
        format: (clocks, { t }) =>
          clocks
            .map(
              ({ index, clock }) =>
                `CPU ${index}: ${formatCoreClock(clock, t)}`,
            )
            .join('\n'),
      }),
    ],
  },
];
