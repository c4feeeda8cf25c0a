import { ReportForm } from '../components/reports/ReportForm';
import { ReportHistory } from '../components/reports/ReportHistory';
import { Sheet } from '../components/ui/Sheet';
import { useServices } from '../hooks/useServices';
import { reportStrings } from '../strings/reports';

export function ReportProblemSheet({ song, onClose }) {
  const { toasts } = useServices();

  function confirmReport() {
    onClose();
    toasts.show({ message: reportStrings.sent });
  }

  return (
    <Sheet title={reportStrings.title} subtitle={song.title} onClose={onClose}>
      <ReportForm songId={song.id} onSent={confirmReport} />
      <ReportHistory />
    </Sheet>
  );
}
