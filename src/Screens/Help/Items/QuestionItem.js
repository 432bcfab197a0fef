import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { ListRow } from '../../../Components/ListRow';

export const QuestionItem = ({ question, answer }) => {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={
          <AppIcon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="secondaryText"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AppText style={styles.answer}>{answer}</AppText>}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  answer: { paddingBottom: spacing.lg },
}));
