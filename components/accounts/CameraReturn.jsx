import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { recoverCameraPhoto } from '../../utils/pickFile';
import { showError } from '../../utils/toast';

/** Reopens the expense whose receipt was being photographed when Android ended the app. */
export function CameraReturn() {
  const navigation = useNavigation();
  useEffect(() => {
    recoverCameraPhoto().then((recovered) => {
      if (!recovered) return;
      const { communityId, expenseId } = recovered.origin;
      navigation.navigate('Community', {
        communityId,
        screen: expenseId ? 'Expense' : 'NewExpense',
        initial: false,
        params: { expenseId, recoveredPhoto: recovered.photo },
      });
    }, showError);
  }, [navigation]);
  return null;
}
