import { makeStyles } from '@rneui/themed';
import { AppText } from '../AppText';
import { IconCircle } from '../IconCircle';
import { Column } from '../Layout';

/** A centered icon, heading and message. */
export const Hero = ({ icon, tone, title, message }) => {
  const styles = useStyles();
  return (
    <Column gap="lg" isCentered style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={80} />
      <Column gap="sm" isCentered style={styles.text}>
        <AppText variant="title" isHeading isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </Column>
    </Column>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  container: { paddingVertical: spacing.sm },
  text: { alignSelf: 'stretch' },
}));
