import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { checkPasswordRules } from '../../Utils/inputSchemas';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { TextField } from './TextField';

export const PasswordField = props => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label={t('fields.password')}
      autoComplete="current-password"
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={
            isVisible ? t('fields.hidePassword') : t('fields.showPassword')
          }
          color="secondaryText"
          size={24}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

/** A PasswordField with a live checklist of the rules. */
export const NewPasswordField = ({ name = 'password', ...props }) => {
  const { t } = useTranslation();
  const rules = checkPasswordRules(useWatch({ name }));
  return (
    <Column gap="sm">
      <PasswordField name={name} autoComplete="new-password" {...props} />
      <Column gap="xs">
        {Object.entries(rules).map(([rule, isMet]) => {
          const label = t(`passwordRules.${rule}`);
          return (
            <Row
              key={rule}
              gap="sm"
              accessible
              role="img"
              aria-label={
                isMet
                  ? t('fields.ruleMet', { label })
                  : t('fields.ruleNotMet', { label })
              }
            >
              <AppIcon
                name={isMet ? 'check-circle' : 'circle-outline'}
                color={isMet ? 'success' : 'fieldBorder'}
                size={18}
              />
              <AppText
                variant="secondary"
                color={isMet ? 'success' : 'secondaryText'}
              >
                {label}
              </AppText>
            </Row>
          );
        })}
      </Column>
    </Column>
  );
};
