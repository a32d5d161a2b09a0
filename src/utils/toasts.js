import {Toast} from 'toastify-react-native';
import {describeError} from './describeError';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

export function showSuccessToast(title) {
  Toast.show({
    type: 'success',
    text1: title,
    visibilityTime: SUCCESS_DURATION_MS,
  });
}

export function showFailureToast(title, message) {
  Toast.show({
    type: 'error',
    text1: title,
    text2: message,
    visibilityTime: ERROR_DURATION_MS,
  });
}

export function showErrorToast(error) {
  showFailureToast(describeError(error).message);
}
