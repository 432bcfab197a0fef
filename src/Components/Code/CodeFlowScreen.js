import { useTranslation } from 'react-i18next';
import { useBackOverride } from '../../Hooks/useBackOverride';
import { AppText } from '../AppText';
import { DiscardGuard } from '../DiscardGuard';
import { Column } from '../Layout';
import { FormScreen } from '../Screen/FormScreen';
import { Stepper } from '../Stepper';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';

/**
 * The two steps of a useCodeFlow. children are the fields of the first step.
 *
 * @param {object} props
 * @param {string[]} [props.steps] The labels of a Stepper.
 * @param {(details: object) => string} props.getSentMessage Says where the code went.
 * @param {React.ReactNode} [props.codeContent] Follows the code field.
 * @param {boolean} [props.guardsDiscard] Asks before Back discards the first step.
 */
export const CodeFlowScreen = ({
  flow,
  title,
  steps,
  submitTitle,
  confirmTitle,
  getSentMessage,
  codeContent,
  guardsDiscard = true,
  children,
}) => {
  const { t } = useTranslation();
  const isCodeStep = flow.details !== null;
  const { isDirty } = flow.detailsForm.formState;
  useBackOverride(isCodeStep, flow.returnToDetails);
  const stepper = steps && (
    <Stepper steps={steps} currentIndex={isCodeStep ? 1 : 0} />
  );

  if (!isCodeStep) {
    return (
      <FormScreen
        key="details"
        title={title}
        subheader={stepper}
        form={flow.detailsForm}
        submitTitle={submitTitle}
      >
        {children}
        <DiscardGuard isDirty={guardsDiscard && isDirty} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      key="code"
      title={title}
      subheader={stepper}
      form={flow.codeForm}
      submitTitle={confirmTitle}
    >
      <Column gap="xs">
        <AppText variant="title" isHeading>
          {t('code.title')}
        </AppText>
        <AppText color="secondaryText">{getSentMessage(flow.details)}</AppText>
      </Column>
      <Column gap="sm">
        <CodeField />
        <ResendCode sentAt={flow.sentAt} onResend={flow.resendCode} />
      </Column>
      {codeContent}
    </FormScreen>
  );
};
