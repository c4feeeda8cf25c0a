import { catalogueStrings } from '../../strings/catalogue';
import { RotateCw } from '../../theme/icons';
import { EmptyState } from '../ui/EmptyState';

const strings = catalogueStrings.empty;

export function CatalogueEmptyState({
  icon,
  title = strings.title,
  message = strings.message,
  onRefresh,
}) {
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{
        label: strings.checkAgain,
        icon: RotateCw,
        onPress: () => onRefresh(),
      }}
    />
  );
}
