import Share from 'react-native-share';

export const share = {
  /** Opens the system share sheet for a local PDF. A dismissed sheet is not an error. */
  sharePdf: async uri => {
    await Share.open({
      url: uri,
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
};
