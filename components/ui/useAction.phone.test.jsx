import { act, renderHook } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { showSuccess } from '../../utils/toast';
import { useAction } from './useAction';

test('a retry that works takes down its own error, and leaves a later toast', async () => {
  jest.spyOn(Toast, 'show').mockImplementation(() => {});
  const hide = jest.spyOn(Toast, 'hide').mockImplementation(() => {});
  const { result } = renderHook(() => useAction(async (step) => step()));
  const run = (step) => act(async () => result.current[0](step));
  const fail = () => Promise.reject({ status: 0, message: 'unreachable' });

  await run(fail);
  await run(() => showSuccess('saved'));
  expect(hide).not.toHaveBeenCalled();
  await run(fail);
  await run(() => {});
  expect(hide).toHaveBeenCalledTimes(1);
});
