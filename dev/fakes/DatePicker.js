import moment from 'moment';
import { AppText } from '../../src/Components/AppText';
import { IconButton } from '../../src/Components/IconButton';
import { Column, Row } from '../../src/Components/Layout';
import { formatDate } from '../../src/Utils/dates';

/** Stands in for the inline calendar with one date and buttons that move it by a day. */
export const FakeDatePicker = ({
  value,
  minimumDate,
  maximumDate,
  onChange,
}) => {
  const moveDate = dayCount =>
    onChange(moment(value).add(dayCount, 'days').format('YYYY-MM-DD'));
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        color="primary"
        label="Previous day"
        disabled={value <= minimumDate}
        onPress={() => moveDate(-1)}
      />
      <Column isFlexible>
        <AppText variant="subtitle" isCentered>
          {formatDate(value, 'long')}
        </AppText>
      </Column>
      <IconButton
        icon="chevron-right"
        color="primary"
        label="Next day"
        disabled={value >= maximumDate}
        onPress={() => moveDate(1)}
      />
    </Row>
  );
};
