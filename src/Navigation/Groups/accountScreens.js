import { CreateAccountScreen } from '../../Screens/CreateAccount/CreateAccountScreen';
import { ForgotPasswordScreen } from '../../Screens/Recovery/ForgotPasswordScreen';
import { ForgotUsernameScreen } from '../../Screens/Recovery/ForgotUsernameScreen';
import { ChangePasswordScreen } from '../../Screens/Settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../Screens/Settings/DeleteAccountScreen';
import { EditPhoneScreen } from '../../Screens/Settings/EditPhoneScreen';
import { EmailScreen } from '../../Screens/Settings/EmailScreen';
import { PhonesScreen } from '../../Screens/Settings/PhonesScreen';
import { SettingsScreen } from '../../Screens/Settings/SettingsScreen';
import { SignInScreen } from '../../Screens/SignIn/SignInScreen';
import { WelcomeScreen } from '../../Screens/Welcome/WelcomeScreen';
import { ROUTES } from '../routes';

export const signedOutScreens = {
  [ROUTES.Welcome]: WelcomeScreen,
  [ROUTES.SignIn]: SignInScreen,
  [ROUTES.ForgotUsername]: ForgotUsernameScreen,
  [ROUTES.ForgotPassword]: ForgotPasswordScreen,
  [ROUTES.CreateAccount]: CreateAccountScreen,
};

export const accountScreens = {
  [ROUTES.Settings]: SettingsScreen,
  [ROUTES.ChangePassword]: ChangePasswordScreen,
  [ROUTES.Phones]: PhonesScreen,
  [ROUTES.EditPhone]: EditPhoneScreen,
  [ROUTES.Email]: EmailScreen,
  [ROUTES.DeleteAccount]: DeleteAccountScreen,
};
