import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { savePhone, sendPhoneCode } from '../../API/user';
import { CodeFlowScreen } from '../../Components/Code/CodeFlowScreen';
import { PillField, SwitchField } from '../../Components/Form/ChoiceFields';
import { PasswordField } from '../../Components/Form/PasswordField';
import { PhoneField } from '../../Components/Form/TypedFields';
import { showToast } from '../../Components/Toasts';
import { useCodeFlow } from '../../Hooks/codeFlow';
import { useUser, useUserMutation } from '../../Hooks/user';
import { ROUTES } from '../../Navigation/routes';
import { formatPhone, formatTypedPhone } from '../../Utils/formatting';
import {
  PHONE_TYPES,
  currentPasswordSchema,
  phoneSchema,
} from '../../Utils/inputSchemas';
import { DeletePhoneButton } from './Sections/DeletePhoneButton';

const phoneInputSchema = v.object({
  number: phoneSchema,
  type: v.picklist(PHONE_TYPES),
  isPrimary: v.boolean(),
  smsOptIn: v.boolean(),
  password: currentPasswordSchema,
});

const getDefaultValues = phone => ({
  number: formatTypedPhone(phone?.number ?? ''),
  type: phone?.type ?? 'mobile',
  isPrimary: phone?.isPrimary ?? false,
  smsOptIn: phone?.smsOptIn ?? false,
  password: '',
});

/** Edits the phone of the `phoneId` param, or adds one without it. */
export const EditPhoneScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const user = useUser();
  // The phone leaves the user's list before this screen closes.
  const [phone] = useState(() =>
    user.phones.find(({ id }) => id === route.params?.phoneId),
  );
  const saveMutation = useUserMutation(savePhone);

  const needsCode = ({ number, type }) =>
    type === 'mobile' &&
    !user.phones.some(other => other.verified && other.number === number);

  const finishChange = (updatedUser, message) => {
    const isPaperRestored = user.paperless && !updatedUser.paperless;
    if (!isPaperRestored) {
      showToast(message);
    }
    navigation.popTo(ROUTES.Phones, { isPaperRestored });
  };

  const flow = useCodeFlow({
    schema: phoneInputSchema,
    defaultValues: getDefaultValues(phone),
    getDestination: values => (needsCode(values) ? values.number : null),
    sendCode: sendPhoneCode,
    onConfirm: async values =>
      finishChange(
        await saveMutation.mutateAsync({ ...values, id: phone?.id }),
        t('phones.saved'),
      ),
  });
  const [number, type] = useWatch({
    control: flow.detailsForm.control,
    name: ['number', 'type'],
  });
  const sendsCode = needsCode({
    number: v.safeParse(phoneSchema, number).output,
    type,
  });

  return (
    <CodeFlowScreen
      flow={flow}
      title={phone ? t('phones.editTitle') : t('phones.add')}
      submitTitle={sendsCode ? t('createAccount.sendCode') : t('common.save')}
      confirmTitle={t('common.save')}
      getSentMessage={details =>
        t('code.sentTo', { destination: formatPhone(details.number) })
      }
    >
      <PhoneField
        name="number"
        label={t('phones.number')}
        nextName="password"
      />
      <PillField
        name="type"
        label={t('phones.type')}
        options={PHONE_TYPES.map(value => ({
          value,
          label: t(`phones.types.${value}`),
        }))}
      />
      {!phone?.isPrimary && user.phones.length > 0 && (
        <SwitchField name="isPrimary" label={t('phones.makePrimary')} />
      )}
      {type === 'mobile' && (
        <SwitchField
          name="smsOptIn"
          label={t('createAccount.smsOptIn')}
          hint={t('createAccount.smsOptInHint')}
        />
      )}
      <PasswordField hint={t('settings.passwordHint')} />
      {phone && (
        <DeletePhoneButton
          phone={phone}
          form={flow.detailsForm}
          onDeleted={updatedUser =>
            finishChange(updatedUser, t('phones.deleted'))
          }
        />
      )}
    </CodeFlowScreen>
  );
};
