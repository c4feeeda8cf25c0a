import { commonStrings } from '../../strings/common';
import { CircleAlert, RotateCw } from '../../theme/icons';
import { EmptyState } from './EmptyState';

export function ErrorState({
  icon = CircleAlert,
  title = commonStrings.errorTitle,
  message = commonStrings.errorMessage,
  onRetry,
  style,
}) {
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{
        label: commonStrings.tryAgain,
        icon: RotateCw,
        onPress: () => onRetry(),
      }}
      style={style}
    />
  );
}
