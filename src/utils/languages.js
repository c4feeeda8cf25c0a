import { commonStrings } from '../strings/common';

/** ISO 639-1 codes of the language filter, in display order. */
export const FILTER_LANGUAGE_CODES = ['hi', 'mr', 'gu', 'pa', 'ta', 'te', 'bn'];

/** The catalogue accepts any ISO 639-1 code; one without a name is shown as the code. */
export function getLanguageName(languageCode) {
  return (
    commonStrings.languageNames[languageCode] ?? languageCode.toUpperCase()
  );
}
