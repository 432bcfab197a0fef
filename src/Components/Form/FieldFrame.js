import { useAnnouncement } from '../../Hooks/useAnnouncement';
import { getFieldErrorMessage } from '../../Utils/errorMessages';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';

/** A field's label above children, and below them its hint or the message of errorCode. */
export const FieldFrame = ({ label, hint, errorCode, children }) => {
  const errorMessage = errorCode && getFieldErrorMessage(errorCode);
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <Row role="alert" gap="xs" isTopAligned>
          <AppIcon
            name="alert-circle"
            color="error"
            size={19}
            textVariant="secondaryStrong"
          />
          <AppText variant="secondaryStrong" color="error">
            {errorMessage}
          </AppText>
        </Row>
      ) : (
        Boolean(hint) && (
          <AppText variant="secondary" color="secondaryText">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
};
