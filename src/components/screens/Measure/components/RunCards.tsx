import { useMemo } from 'react';
import ValueTable from 'src/components/common/ValueTable';
import { usePlatform } from 'src/hooks/usePlatform';
import { useWording } from 'src/hooks/useWording';
import { runControllerOf } from 'src/services/measurement/runController';
import type { Run } from 'src/services/measurement/runState';
import { sensorTitles } from 'src/services/sensors/sensorTitles';
import LiveCard from './LiveCard';

const RunCards = ({ run, ended }: { run: Run; ended: boolean }) => {
  const { t } = useWording();
  const { windowOf } = runControllerOf(usePlatform());
  const { mode, sensors } = run.draft;
  const titles = useMemo(() => sensorTitles(sensors, t), [sensors, t]);
  return run.tracks.map((track, index) => {
    const { sensor, latest } = track;
    const title = titles[index]!;
    return mode === 'single' && latest ? (
      <ValueTable
        key={sensor.id}
        title={title}
        axes={sensor.axes}
        values={latest.values}
      />
    ) : (
      <LiveCard
        key={sensor.id}
        {...{ title, track, ended }}
        window={windowOf(index)}
        nowMs={run.nowMs}
      />
    );
  });
};

export default RunCards;
