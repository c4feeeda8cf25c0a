/* eslint-env browser */
import { START_BUFFER_SEC } from '../../src/playback/audioPlayer';

const MAX_BUFFER_SEC = 120;
/** A request starts this far before its target, so that no gap opens at a frame boundary. */
const OVERLAP_SEC = 0.25;
/** `track.durationSec` is rounded, so the file can end this much earlier. */
const DURATION_TOLERANCE_SEC = 2;
const MP3_SYNC_BYTE = 0xff;

const waitForEvent = (target, type) =>
  new Promise(resolve =>
    target.addEventListener(type, resolve, { once: true }),
  );

/** The end of the buffered range that holds the current position. */
export function getBufferedSec({ buffered, currentTime }) {
  for (let index = 0; index < buffered.length; index += 1) {
    if (
      buffered.start(index) <= currentTime &&
      currentTime <= buffered.end(index)
    ) {
      return buffered.end(index);
    }
  }
  return currentTime;
}

export const hasStartBuffer = element =>
  getBufferedSec(element) >=
  Math.min(element.currentTime + START_BUFFER_SEC, element.duration - 0.1);

/**
 * An audio element fed by range requests, as the native players are. With a
 * plain `src`, Chromium reports no buffer until 1% of the file has arrived,
 * which for an hour's recording is 36 seconds instead of 5.
 */
export function createStreamingAudio(track, { startSec, onData }) {
  const bytesPerSec = track.sizeBytes / track.durationSec;
  const lastStartSec = track.durationSec - DURATION_TOLERANCE_SEC;
  const mediaSource = new MediaSource();
  const element = new Audio(URL.createObjectURL(mediaSource));
  const sourceBufferPromise = waitForEvent(mediaSource, 'sourceopen').then(
    () => {
      mediaSource.duration = track.durationSec;
      return mediaSource.addSourceBuffer('audio/mpeg');
    },
  );
  let download = null;

  const getLoadedSec = () => download.byteOffset / bytesPerSec;

  async function waitWhile(condition, signal) {
    while (!signal.aborted && condition()) {
      await waitForEvent(element, 'timeupdate');
    }
    signal.throwIfAborted();
  }

  async function appendChunk(chunk, signal) {
    const sourceBuffer = await sourceBufferPromise;
    signal.throwIfAborted();
    let bytes = chunk;
    if (!download.hasAppended) {
      download.hasAppended = true;
      if (mediaSource.readyState === 'open') {
        sourceBuffer.abort();
      }
      sourceBuffer.timestampOffset = getLoadedSec();
      // Mid-file, the parser must search for a frame rather than trust a chance sync byte.
      if (download.byteOffset > 0) {
        bytes = chunk.subarray(chunk.findIndex(byte => byte !== MP3_SYNC_BYTE));
      }
    }
    download.byteOffset += chunk.length;
    sourceBuffer.appendBuffer(bytes);
    await waitForEvent(sourceBuffer, 'updateend');
    onData();
  }

  async function readToEnd(signal) {
    do {
      const response = await fetch(track.url, {
        headers: { Range: `bytes=${download.byteOffset}-` },
        signal,
      });
      if (!response.ok) {
        throw new Error(`The stream responded with status ${response.status}`);
      }
      const reader = response.body.getReader();
      for (let next; !(next = await reader.read()).done;) {
        await appendChunk(next.value, signal);
        await waitWhile(
          () => getLoadedSec() - element.currentTime > MAX_BUFFER_SEC,
          signal,
        );
      }
    } while (getLoadedSec() < lastStartSec);
    mediaSource.endOfStream();
    onData();
  }

  /** A failed download becomes the element's error only when the buffer runs out. */
  async function reportFailure(signal) {
    await sourceBufferPromise;
    await waitWhile(() => hasStartBuffer(element), signal);
    mediaSource.endOfStream('network');
  }

  function startDownload(fromSec) {
    download?.abortController.abort();
    const requestSec = Math.min(fromSec - OVERLAP_SEC, lastStartSec);
    download = {
      abortController: new AbortController(),
      byteOffset: Math.max(0, Math.floor(requestSec * bytesPerSec)),
      hasAppended: false,
    };
    const { signal } = download.abortController;
    readToEnd(signal)
      .catch(() => reportFailure(signal))
      // Only an aborted download, or an element that has already failed, gets here.
      .catch(() => {});
  }

  element.addEventListener('seeking', () => {
    const bufferedSec = getBufferedSec(element);
    if (Math.abs(bufferedSec - getLoadedSec()) > DURATION_TOLERANCE_SEC) {
      startDownload(bufferedSec);
    }
  });
  element.currentTime = startSec;
  element.dataset.url = track.url;
  startDownload(startSec);
  document.body.append(element);

  return {
    element,
    release() {
      download.abortController.abort();
      URL.revokeObjectURL(element.src);
      element.removeAttribute('src');
      element.load();
      element.remove();
    },
  };
}
