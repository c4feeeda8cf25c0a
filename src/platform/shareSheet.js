import { Share } from 'react-native';

export const shareSheet = {
  /** `url` is not passed on: Android ignores it and iOS would repeat it, so `message` must hold the link. */
  share: ({ title, message }) =>
    Share.share({ title, message }, { subject: title, dialogTitle: title }),
};
