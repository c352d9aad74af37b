import { useNavigation } from '@react-navigation/native';
import { addressOf, type Entry } from '../../../contract/library';
import { findOn } from '../../modules/library/shelves';
import { isRefused } from '../../modules/sync/queuedChange';
import { useRuntime } from '../useRuntime';

/** Retries an entry's failed change. For one that Trakt refused, shows why instead. */
export function useRetry(): (entry: Entry) => void {
  const navigation = useNavigation();
  const { stores, library } = useRuntime();

  return entry => {
    const queued = findOn(stores.queue.getState().shelves, addressOf(entry));
    if (queued && !isRefused(queued)) {
      library.retry([queued]);
    } else {
      navigation.navigate('UnsentChanges');
    }
  };
}
