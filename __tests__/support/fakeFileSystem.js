/** The part of expo-file-system that the download cache uses, in memory. */

export const disk = { files: new Map(), downloadedUrls: [], isFull: false };

export function resetDisk() {
  Object.assign(disk, { files: new Map(), downloadedUrls: [], isFull: false });
}

export const Paths = { cache: { uri: 'file:///cache' } };

export class File {
  constructor(directory, name) {
    this.uri = `${directory.uri}/${name}`;
  }

  static async downloadFileAsync(url, file) {
    if (disk.isFull) {
      throw new Error('No space left on device');
    }
    file.modificationTime = disk.downloadedUrls.push(url);
    disk.files.set(file.uri, file);
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  delete() {
    disk.files.delete(this.uri);
  }
}

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists() {
    return disk.files.size > 0;
  }

  create() {}

  list() {
    return [...disk.files.values()];
  }

  delete() {
    disk.files.clear();
  }
}
