import { View } from 'react-native';
import { AppText } from './AppText';

export const LabeledValue = ({ label, value, color }) => (
  <View accessible>
    <AppText variant="caption" color="secondaryText">
      {label}
    </AppText>
    <AppText variant="bodyStrong" color={color}>
      {value}
    </AppText>
  </View>
);
