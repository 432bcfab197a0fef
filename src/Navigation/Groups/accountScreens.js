import { SignInScreen } from '../../Screens/SignIn/SignInScreen';
import { WelcomeScreen } from '../../Screens/Welcome/WelcomeScreen';
import { ROUTES } from '../routes';

export const signedOutScreens = {
  [ROUTES.Welcome]: WelcomeScreen,
  [ROUTES.SignIn]: SignInScreen,
};

export const accountScreens = {};
