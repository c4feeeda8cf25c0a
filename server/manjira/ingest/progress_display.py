"""The import commands' terminal output."""

from typing import Self

from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from manjira.ingest.importer import ImportReport
from manjira.ingest.models import ImportOutcome


class ProgressDisplay:
    """A progress bar on standard error, above which failures and warnings appear as they occur."""

    def __init__(self, *, item_count: int) -> None:
        # Messages quote file names and cells, which must not be read as markup.
        self._console = Console(stderr=True, markup=False, emoji=False, highlight=False)
        self._progress = Progress(
            *Progress.get_default_columns(), MofNCompleteColumn(), console=self._console
        )
        self._task_id = self._progress.add_task("Importing", total=item_count)
        self._printed_failure_count = 0
        self._printed_warning_count = 0

    def __enter__(self) -> Self:
        self._progress.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._progress.stop()

    def update(self, report: ImportReport) -> None:
        new_warnings = report.warnings[self._printed_warning_count :]
        new_failures = report.failures[self._printed_failure_count :]
        lines = [f"Warning: {warning.label}: {warning.text}" for warning in new_warnings]
        lines += [f"Failed: {failure.label}: {failure.text}" for failure in new_failures]
        self._printed_warning_count = len(report.warnings)
        self._printed_failure_count = len(report.failures)
        if lines:
            self._console.out("\n".join(lines))
        finished_count = report.outcome_counts.total() + len(report.failures)
        self._progress.update(self._task_id, completed=finished_count)


def format_summary(report: ImportReport, *, is_dry_run: bool) -> str:
    counts = [f"{report.outcome_counts[outcome]:,} {outcome}" for outcome in ImportOutcome]
    summary = ", ".join([*counts, f"{len(report.failures):,} failed"])
    return f"Dry run, nothing changed: {summary}" if is_dry_run else summary
