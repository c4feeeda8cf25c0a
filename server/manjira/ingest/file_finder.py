import unicodedata
from collections.abc import Iterable
from pathlib import Path

LYRICS_EXTENSIONS = (".lrc", ".txt")
_COVER_NAMES = [
    f"{stem}{extension}"
    for stem in ("cover", "folder", "front", "album")
    for extension in (".jpg", ".jpeg", ".png", ".webp")
]


class FileFinder:
    """Finds files as Windows and macOS do: ignoring case and Unicode normalisation form."""

    def __init__(self) -> None:
        self._names_by_directory: dict[Path, dict[str, str]] = {}

    def find_file(self, base_directory: Path, written_path: str) -> Path | None:
        """Resolve a path as an operator wrote it, with either kind of slash."""
        relative_path = Path(written_path.replace("\\", "/"))
        try:
            if (exact_path := base_directory / relative_path).is_file():
                return exact_path
            path = base_directory
            for part in relative_path.parts:
                path /= self._list_names(path).get(_fold_name(part), part)
            return path if path.is_file() else None
        except OSError:
            return None

    def find_lyrics_file(self, audio_path: Path) -> Path | None:
        names = (audio_path.stem + extension for extension in LYRICS_EXTENSIONS)
        return self._find_first(audio_path.parent, names)

    def find_cover_file(self, directory: Path) -> Path | None:
        return self._find_first(directory, _COVER_NAMES)

    def _find_first(self, directory: Path, names: Iterable[str]) -> Path | None:
        stored_names = self._list_names(directory)
        for name in names:
            if stored_name := stored_names.get(_fold_name(name)):
                return directory / stored_name
        return None

    def _list_names(self, directory: Path) -> dict[str, str]:
        if directory not in self._names_by_directory:
            try:
                names = sorted(path.name for path in directory.iterdir())
            except OSError:
                names = []
            self._names_by_directory[directory] = {_fold_name(name): name for name in names}
        return self._names_by_directory[directory]


def _fold_name(name: str) -> str:
    return unicodedata.normalize("NFC", name).casefold()
