import { failureOf } from '../../contract/failure';
import type { Notice } from '../store/stores';
import { useFailureText } from './useFailureText';
import { useRuntime } from './useRuntime';

/** Returns a function that shows a passing message at the foot of the screen. */
export function useNotice(): (notice: Notice) => void {
  const { notice } = useRuntime().stores;
  return current => notice.setState({ current });
}

/** Returns a function that explains an error in a notice. */
export function useNoticeOfFailure(): (error: Error) => void {
  const showNotice = useNotice();
  const describe = useFailureText();
  return error => showNotice({ text: describe(failureOf(error)) });
}
