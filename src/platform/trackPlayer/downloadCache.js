import { Directory, File, Paths } from 'expo-file-system';

const MAX_FILE_SIZE_BYTES = 15 * 1024 * 1024;
const MAX_FILE_COUNT = 3;

/**
 * Downloads of the next song, for iOS, whose player buffers only the active
 * track. iOS moves a download into place only when it is complete.
 */
export function createDownloadCache({ getActiveCacheKey }) {
  const directory = new Directory(Paths.cache, 'next-songs');
  const getFile = cacheKey => new File(directory, `${cacheKey}.mp3`);

  function evictOldFiles() {
    const activeUri = getFile(getActiveCacheKey()).uri;
    directory
      .list()
      .sort((first, second) => second.modificationTime - first.modificationTime)
      .slice(MAX_FILE_COUNT - 1)
      .filter(file => file.uri !== activeUri)
      .forEach(file => file.delete());
  }

  function deleteIfPresent(entry) {
    if (entry.exists) {
      entry.delete();
    }
  }

  return {
    findFileUri(track) {
      const file = getFile(track.cacheKey);
      return file.exists ? file.uri : null;
    },
    async downloadTrack(track) {
      const file = getFile(track.cacheKey);
      if (file.exists || track.sizeBytes > MAX_FILE_SIZE_BYTES) {
        return;
      }
      directory.create({ idempotent: true });
      evictOldFiles();
      await File.downloadFileAsync(track.url, file, { idempotent: true });
    },
    removeTrack: track => deleteIfPresent(getFile(track.cacheKey)),
    clear: () => deleteIfPresent(directory),
  };
}
