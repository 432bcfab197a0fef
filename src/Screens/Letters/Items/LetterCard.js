import { ReadStateCard } from '../../../Components/ReadStateCard';
import { getCaseTitle } from '../../../Utils/cases';
import { formatDate } from '../../../Utils/dates';

/** Until linkedCase is loaded, the letter's program names its case. */
export const LetterCard = ({ letter, linkedCase, onOpen }) => (
  <ReadStateCard
    icon={letter.read ? 'email-open-outline' : 'email-outline'}
    tone={letter.read ? 'secondaryText' : 'primary'}
    title={letter.title}
    subtitle={getCaseTitle(
      linkedCase ?? { verified: true, program: letter.program },
    )}
    caption={formatDate(letter.sentAt, 'long')}
    isRead={letter.read}
    onPress={() => onOpen(letter)}
  />
);
