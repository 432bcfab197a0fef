import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { Row } from '../../../Components/Layout';
import { FormScreen } from '../../../Components/Screen/FormScreen';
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

  return (
    <FormScreen
      title={getSubmissionTitle({ category })}
      subheader={<ReportStepper step="details" />}
      form={form}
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
