import { formatPhone } from './formatting';

/** Returns where each channel's alerts go, as display text; a channel with no verified contact has none. */
export const getChannelContacts = user => ({
  sms: user.phones
    .filter(
      phone => phone.type === 'mobile' && phone.verified && phone.smsOptIn,
    )
    .map(phone => formatPhone(phone.number)),
  email: user.emailVerified ? [user.email] : [],
});

/** Returns the channels that tell user about a new letter and so permit paperless. Push does not count. */
export const listPaperlessChannels = (user, letterPreference) => {
  const contacts = getChannelContacts(user);
  return ['sms', 'email'].filter(
    channel => letterPreference[channel] && contacts[channel].length > 0,
  );
};
