import { AlertPreferencesScreen } from '../../Screens/AlertPreferences/AlertPreferencesScreen';
import { AlertsScreen } from '../../Screens/Alerts/AlertsScreen';
import { LetterScreen } from '../../Screens/Letter/LetterScreen';
import { LettersScreen } from '../../Screens/Letters/LettersScreen';
import { PaperlessScreen } from '../../Screens/Paperless/PaperlessScreen';
import { ROUTES } from '../routes';

export const noticeScreens = {
  [ROUTES.Letters]: LettersScreen,
  [ROUTES.Letter]: LetterScreen,
  [ROUTES.Alerts]: AlertsScreen,
  [ROUTES.AlertPreferences]: AlertPreferencesScreen,
  [ROUTES.Paperless]: PaperlessScreen,
};
