import { catalogueStrings } from '../../strings/catalogue';
import { commonStrings } from '../../strings/common';
import { InlineError } from '../ui/InlineError';
import { SectionHeader } from '../ui/SectionHeader';

/** The loading, offline or error state of one Home section whose query has no data. */
export function SectionPlaceholder({ title, query, skeleton }) {
  function renderState() {
    if (query.isPaused) {
      return <InlineError message={commonStrings.offlineMessage} />;
    }
    if (query.isError) {
      return (
        <InlineError
          message={catalogueStrings.home.sectionFailed}
          onRetry={query.refetch}
        />
      );
    }
    return skeleton;
  }

  return (
    <>
      <SectionHeader title={title} />
      {renderState()}
    </>
  );
}
