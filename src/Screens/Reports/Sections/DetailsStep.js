import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { Row } from '../../../Components/Layout';
import { FormScreen } from '../../../Components/Screen/FormScreen';
import { showToast } from '../../../Components/Toasts';
import { getSubmissionTitle } from '../../../Utils/submissions';
import { AddressFields } from '../Forms/AddressFields';
import { HouseholdFields } from '../Forms/HouseholdFields';
import { HousingFields } from '../Forms/HousingFields';
import { JobFields } from '../Forms/JobFields';
import { PhoneFields } from '../Forms/PhoneFields';
import { ReportStepper } from './ReportStepper';

const FIELDS_BY_CATEGORY = {
  phone: PhoneFields,
  address: AddressFields,
  household: HouseholdFields,
  housing: HousingFields,
  job: JobFields,
};

export const DetailsStep = ({ form, category }) => {
  const { t } = useTranslation();
  const Fields = FIELDS_BY_CATEGORY[category];

  // A choice cannot take the focus, so nothing scrolls to its error.
  const submit = async () => {
    await form.submit();
    const errorCodes = Object.keys(form.getValues()).flatMap(name => {
      const { error } = form.getFieldState(name);
      return error ? [error.message] : [];
    });
    if (errorCodes.length === 1 && errorCodes[0] === 'choice_required') {
      showToast(t('report.missingChoice'), 'error');
    }
  };

  return (
    <FormScreen
      title={getSubmissionTitle({ category })}
      subheader={<ReportStepper step="details" />}
      form={{ ...form, submit }}
      submitTitle={t('report.review')}
    >
      <Fields />
      <Row gap="sm">
        <AppIcon
          name="content-save-check-outline"
          color="secondaryText"
          size={18}
        />
        <AppText variant="caption" color="secondaryText">
          {t('report.autosave')}
        </AppText>
      </Row>
    </FormScreen>
  );
};
