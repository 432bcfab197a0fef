import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from '@rneui/themed';
import { StatusBar, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useAccount } from '../Context/AccountContext';
import { selectEndReason } from '../Redux/sessionSlice';
import { accountScreens, signedOutScreens } from './Groups/accountScreens';
import { caseScreens, helpScreens } from './Groups/caseScreens';
import { noticeScreens } from './Groups/noticeScreens';
import { officeScreens } from './Groups/officeScreens';
import { reportScreens } from './Groups/reportScreens';
import { uploadScreens } from './Groups/uploadScreens';
import { ROUTES } from './routes';

const Stack = createStackNavigator();

const PUBLIC_SCREENS = { ...officeScreens, ...helpScreens };
const SIGNED_OUT_SCREENS = { ...signedOutScreens, ...PUBLIC_SCREENS };
const SIGNED_IN_SCREENS = {
  ...caseScreens,
  ...uploadScreens,
  ...reportScreens,
  ...noticeScreens,
  ...accountScreens,
  ...PUBLIC_SCREENS,
};

const getInitialRouteNames = (isSignedIn, endReason) => {
  if (isSignedIn) {
    return [ROUTES.Home];
  }
  return endReason && endReason !== 'signOut'
    ? [ROUTES.Welcome, ROUTES.SignIn]
    : [ROUTES.Welcome];
};

/** The app's one stack. AccountScope remounts it when the account changes. */
export const AppNavigator = () => {
  const { mode, colors } = useTheme().theme;
  const isSignedIn = useAccount() !== null;
  const routeNames = getInitialRouteNames(
    isSignedIn,
    useSelector(selectEndReason),
  );
  const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    ...(useReducedMotion() && { animation: 'none' }),
  };
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
      initialState={{ routes: routeNames.map(name => ({ name })) }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar barStyle="light-content" />
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(
          isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS,
        ).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

// Without a bounded card, FlashList renders every item.
const styles = StyleSheet.create({ card: { flex: 1 } });
