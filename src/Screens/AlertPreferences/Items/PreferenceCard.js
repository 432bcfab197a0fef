import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../Components/Card';
import { Row } from '../../../Components/Layout';
import { ListRow } from '../../../Components/ListRow';
import { ALERT_APPEARANCES } from '../../../Utils/alertTypes';
import { ChannelSwitch } from './ChannelSwitch';

const CHANNELS = ['push', 'sms', 'email'];

export const PreferenceCard = ({ preference, contacts, onChange }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { type } = preference;
  const title = t(`alertPreferences.types.${type}.title`);
  return (
    <Card style={styles.card}>
      <ListRow
        {...ALERT_APPEARANCES[type]}
        title={title}
        subtitle={t(`alertPreferences.types.${type}.hint`)}
      />
      <Row gap="sm" isWrapping>
        {CHANNELS.map(channel => (
          <ChannelSwitch
            key={channel}
            title={t(`channels.${channel}`)}
            label={`${title}: ${t(`channels.${channel}`)}`}
            isOn={preference[channel]}
            isAvailable={channel === 'push' || contacts[channel].length > 0}
            onChange={isOn => onChange({ type, [channel]: isOn })}
          />
        ))}
      </Row>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { paddingTop: spacing.xs, gap: 0 },
}));
