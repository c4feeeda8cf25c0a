import { commonStrings } from '../../strings/common';
import { CircleAlert, RotateCw } from '../../theme/icons';
import { EmptyState } from './EmptyState';

export function ErrorState({
  title = commonStrings.errorTitle,
  message = commonStrings.errorMessage,
  onRetry,
  style,
}) {
  return (
    <EmptyState
      icon={CircleAlert}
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
