import { useTranslation } from 'react-i18next';
import { insertDateSlashes } from '../../Utils/dates';
import { TextField } from './TextField';

// Each field pairs with a schema in Utils/inputSchemas.js and accepts any TextField prop.

export const UsernameField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="username"
      label={t('fields.username')}
      autoComplete="username"
      autoCapitalize="none"
      {...props}
    />
  );
};

export const EmailField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      autoComplete="email"
      inputMode="email"
      autoCapitalize="none"
      {...props}
    />
  );
};

export const PhoneField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="phone"
      label={t('fields.mobilePhone')}
      autoComplete="tel"
      inputMode="tel"
      {...props}
    />
  );
};

export const CaseNumberField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="caseNumber"
      label={t('fields.caseNumber')}
      hint={t('fields.caseNumberHint')}
      autoComplete="off"
      inputMode="numeric"
      {...props}
    />
  );
};

export const DateField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      placeholder={t('fields.datePlaceholder')}
      autoComplete="off"
      inputMode="numeric"
      formatText={insertDateSlashes}
      {...props}
    />
  );
};

export const DateOfBirthField = props => {
  const { t } = useTranslation();
  return (
    <DateField
      name="dateOfBirth"
      label={t('fields.dateOfBirth')}
      hint={t('fields.dateHint')}
      {...props}
    />
  );
};
