/** Route names, each with its params. This file imports nothing, so any layer may import it. */
export const ROUTES = {
  // Signed out.
  Welcome: 'Welcome',
  SignIn: 'SignIn',
  CreateAccount: 'CreateAccount',
  ForgotUsername: 'ForgotUsername',
  ForgotPassword: 'ForgotPassword',

  // Signed in or out.
  Offices: 'Offices',
  Help: 'Help',

  // Signed in.
  Home: 'Home',
  Cases: 'Cases',
  CaseDetail: 'CaseDetail', // {caseNumber}
  CaseHistory: 'CaseHistory', // {caseNumber}
  LinkCase: 'LinkCase',
  Upgrade: 'Upgrade', // {caseNumber?}
  HowToRenew: 'HowToRenew', // {caseNumber}
  Interview: 'Interview', // {caseNumber}
  Upload: 'Upload', // {caseNumber?, docType?, requestId?} or {queueItemId}
  Uploads: 'Uploads', // {caseNumber?}
  UploadPages: 'UploadPages', // {uploadId}
  ReportChange: 'ReportChange', // {caseNumber?, category?} or {queueItemId}
  Reports: 'Reports', // {caseNumber?}
  Receipt: 'Receipt', // {kind: 'upload' | 'report'} and {id} or {queueItemId}
  Letters: 'Letters',
  Letter: 'Letter', // {letterId}
  Alerts: 'Alerts',
  AlertPreferences: 'AlertPreferences',
  Paperless: 'Paperless',
  Settings: 'Settings',
  ChangePassword: 'ChangePassword',
  Phones: 'Phones',
  EditPhone: 'EditPhone', // {phoneId?}
  Email: 'Email',
  DeleteAccount: 'DeleteAccount',
};
