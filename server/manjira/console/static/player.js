/** The page's one player, driven by every element with `data-audio-url`. */

function formatTime(timeSec) {
  const wholeSec = Math.floor(timeSec || 0);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

export function enhancePlayer(player) {
  const audio = player.querySelector('audio');
  const toggleButton = player.querySelector('.play-button');
  const slider = player.querySelector('[type=range]');
  const timeLabel = player.querySelector('[data-role=time]');
  let songButton = null;

  function renderState() {
    const isPlaying = String(!audio.paused && !audio.error);
    toggleButton.ariaPressed = songButton.ariaPressed = isPlaying;
    slider.max = audio.duration || 0;
    slider.value = audio.currentTime;
    slider.style.setProperty(
      '--played',
      `${(100 * audio.currentTime) / audio.duration || 0}%`,
    );
    slider.ariaValueText = formatTime(audio.currentTime);
    timeLabel.textContent = audio.error
      ? "Won't play. Try reloading."
      : `${formatTime(audio.currentTime)} / ${formatTime(audio.duration)}`;
  }

  function togglePlayback() {
    player.hidden = false;
    if (audio.paused) {
      // A rejection means another song took over, or is shown by the error event.
      audio.play().catch(renderState);
    } else {
      audio.pause();
    }
  }

  function loadSong(button) {
    songButton?.setAttribute('aria-pressed', 'false');
    songButton = button;
    audio.src = button.dataset.audioUrl;
    player.querySelector('.summary-title').textContent = button.dataset.title;
  }

  document.addEventListener('click', event => {
    const button = event.target.closest('[data-audio-url]');
    if (button) {
      if (button !== songButton) {
        loadSong(button);
      }
      togglePlayback();
    }
  });
  toggleButton.addEventListener('click', togglePlayback);
  slider.addEventListener(
    'input',
    () => (audio.currentTime = slider.valueAsNumber),
  );
  player.querySelector('[data-role=close]').addEventListener('click', () => {
    audio.pause();
    player.hidden = true;
  });
  for (const eventName of [
    'play',
    'pause',
    'timeupdate',
    'durationchange',
    'error',
  ]) {
    audio.addEventListener(eventName, renderState);
  }
}
