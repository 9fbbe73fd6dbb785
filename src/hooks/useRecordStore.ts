import { recordStoreOf } from 'src/services/records/recordStore';
import type { RecordStore } from 'src/types/records';
import { usePlatform } from './usePlatform';

export const useRecordStore = (): RecordStore => recordStoreOf(usePlatform());
