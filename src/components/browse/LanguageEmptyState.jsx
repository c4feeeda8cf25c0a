import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { catalogueStrings } from '../../strings/catalogue';
import { getLanguageName } from '../../utils/languages';
import { EmptyState } from '../ui/EmptyState';
import { CatalogueEmptyState } from './CatalogueEmptyState';

const strings = catalogueStrings.languageFilter;

/** The empty state of a list under the language filter. Its props apply when no language is selected. */
export function LanguageEmptyState(props) {
  const { preferences } = useServices();
  const language = usePreference('language');

  if (language === null) {
    return <CatalogueEmptyState {...props} />;
  }
  return (
    <EmptyState
      icon={props.icon}
      title={strings.emptyTitle(getLanguageName(language))}
      message={strings.emptyMessage}
      action={{
        label: strings.showAll,
        onPress: () => preferences.update({ language: null }),
      }}
    />
  );
}
