import { renderHook } from '@testing-library/react-native';
import { useWriteTo } from './WriteTo';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ navigate: mockNavigate }) }));
jest.mock('./savedDrafts', () => ({ useDraftTo: () => (ids) => `to-${ids.length}` }));

const people = (length) => Array.from({ length }, (_, index) => `m${index}`);

test('up to 500 people can be written to, each counted once, and nobody or more is refused', async () => {
  const writeTo = renderHook(useWriteTo).result.current;
  await expect(writeTo([])).rejects.toMatchObject({ code: 'nobody_chosen' });
  await expect(writeTo(people(501))).rejects.toMatchObject({
    code: 'too_many_chosen',
    message: expect.stringMatching(/500.*501/),
  });
  await writeTo([...people(500), 'm0']);
  expect(mockNavigate.mock.calls).toEqual([['Compose', { draftId: 'to-500' }]]);
});
