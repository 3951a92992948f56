import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../store/api';

/** No event tells of other people's uploads, so the space and lists are fetched on each visit. Gives `refresh`. */
export function useFreshStorage() {
  const dispatch = useDispatch();
  const refresh = useCallback(() => void dispatch(api.util.invalidateTags(['Storage'])), [dispatch]);
  useFocusEffect(refresh);
  return refresh;
}
