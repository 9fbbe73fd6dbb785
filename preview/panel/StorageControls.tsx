import { useState } from 'react';
import type { DraftStore } from 'src/types/records';
import { formatCount } from 'src/utils/format/numbers';
import { useStore } from 'zustand';
import type { StandIns } from '../platform';
import Toggle from './Toggle';

type SampleRecords = typeof import('../platform/sampleRecords');

const StorageControls = ({ standIns }: { standIns: StandIns }) => {
  const { storage, platform } = standIns;
  const { diskFull, databaseBytes } = useStore(storage.state);
  const [adding, setAdding] = useState(false);
  const [failure, setFailure] = useState('');

  const add = async (
    write: (samples: SampleRecords, store: DraftStore) => Promise<void>,
  ) => {
    setAdding(true);
    setFailure('');
    try {
      const samples = await import('../platform/sampleRecords');
      const { recordStoreOf } =
        await import('src/services/records/recordStore');
      await storage.inBulk(() => write(samples, recordStoreOf(platform)));
    } catch (error) {
      setFailure(String(error));
    }
    setAdding(false);
  };

  return (
    <fieldset>
      <legend>Storage</legend>
      <Toggle
        label="Fill the disk"
        checked={diskFull}
        onChange={storage.setDiskFull}
      />
      <button
        disabled={adding}
        onClick={() =>
          add((samples, store) => samples.addLargestRecord(store))
        }>
        Add a 200,000-sample record
      </button>
      <button
        disabled={adding}
        onClick={() =>
          add((samples, store) => samples.addManyRecords(store, 1000))
        }>
        Add 1,000 records
      </button>
      <p>
        Database:{' '}
        <output aria-label="Database size" aria-busy={adding}>
          {databaseBytes === null
            ? 'not opened yet'
            : `${formatCount(databaseBytes)} bytes`}
        </output>
      </p>
      {failure && <p role="alert">{failure}</p>}
    </fieldset>
  );
};

export default StorageControls;
