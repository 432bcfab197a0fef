import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { Column } from '../../../Components/Layout';

export const ConfirmationCard = ({ confirmationNo }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  return (
    <Card>
      <Column isCentered>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('receipt.confirmationNumber')}
        </AppText>
        <AppText
          variant={isLargeText ? 'title' : 'display'}
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          accessibilityLabel={[...confirmationNo].join(' ')}
        >
          {confirmationNo}
        </AppText>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('receipt.keepAsProof')}
        </AppText>
      </Column>
    </Card>
  );
};
