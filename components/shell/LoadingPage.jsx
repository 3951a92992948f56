import { View } from 'react-native';
import { COLUMN, Page } from '../ui/Page';
import { LoadingState } from '../ui/states';

export const LoadingPage = ({ children = <LoadingState /> }) => (
  <Page>
    <View className={`${COLUMN} pt-24`}>{children}</View>
  </Page>
);
