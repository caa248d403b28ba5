import { describeError } from '../../../shared/api/ApiError';
import { showToast } from '../../../shared/toast';

export function runWithErrorToast(action: () => void): void {
  try {
    action();
  } catch (error) {
    showToast({ message: describeError(error) });
  }
}
