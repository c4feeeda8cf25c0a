"""Synthesises a piece: a flute-like raga melody over a tanpura drone and a manjira beat."""

import random
import wave
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from dev.seed.data_files import read_table

SAMPLE_RATE_HZ = 22_050
# Pitch and loudness curves are computed at this rate and interpolated to SAMPLE_RATE_HZ.
CONTROL_RATE_HZ = 200
BEATS_PER_PHRASE = 8
INTRO_BEAT_COUNT = 2
PEAK_AMPLITUDE = 0.8
# Sargam: lower case is komal (flat), "M" is tivra (sharp) and "m" is shuddha Ma.
SWARAS = "SrRgGmMPdDnN"
RHYTHMS = (
    (1, 1, 1, 1, 1, 3),
    (1, 0.5, 0.5, 1, 1, 1, 3),
    (1.5, 0.5, 1, 1, 0.5, 0.5, 3),
    (0.5, 0.5, 1, 0.5, 0.5, 1, 1, 3),
    (2, 1, 0.5, 0.5, 1, 3),
)
FLUTE_HARMONIC_GAINS = (1, 0.36, 0.2, 0.07, 0.035, 0.012)
MANJIRA_PARTIALS = ((2630, 1), (2641, 0.8), (4410, 0.45), (6270, 0.25), (7930, 0.1))
# (delay in seconds, gain) for the left and the right channel.
ECHO_TAPS = (
    ((0.043, 0.16), (0.131, 0.13), (0.277, 0.1), (0.463, 0.06)),
    ((0.059, 0.16), (0.167, 0.13), (0.331, 0.1), (0.521, 0.06)),
)

Signal = NDArray[np.float32]
# (semitones above the tonic, length in beats)
Note = tuple[int, float]


@dataclass(frozen=True)
class Piece:
    raga: str
    swaras: str
    tonic_hz: float
    beats_per_minute: int
    duration_sec: int

    @property
    def beat_sec(self) -> float:
        return 60 / self.beats_per_minute


def read_pieces() -> list[Piece]:
    return [
        Piece(
            row["raga"],
            row["swaras"],
            float(row["tonic_hz"]),
            int(row["beats_per_minute"]),
            int(row["duration_sec"]),
        )
        for row in read_table("pieces.tsv")
    ]


def compose_phrase(rng: random.Random, scale: list[int], final_degree: int) -> list[Note]:
    """Walk the scale backwards from `final_degree`, so that every phrase resolves on it."""
    notes = []
    degree, direction = final_degree, rng.choice((-1, 1))
    for beat_count in reversed(rng.choice(RHYTHMS)):
        octave, index = divmod(degree, len(scale))
        notes.append((12 * octave + scale[index], beat_count))
        if rng.random() < 0.3:
            direction = -direction
        if not -2 <= degree + direction <= len(scale) + 2:
            direction = -direction
        degree += direction
    return notes[::-1]


def compose_melody(piece: Piece) -> list[list[Note]]:
    """Alternate a refrain (sthayi) with higher verses (antara), and end on the refrain."""
    rng = random.Random(piece.raga)
    scale = [SWARAS.index(swara) for swara in piece.swaras.split()]
    middle_degree = scale.index(7 if 7 in scale else 5)
    opening, refrain = compose_phrase(rng, scale, middle_degree), compose_phrase(rng, scale, 0)
    phrase_count = int((piece.duration_sec / piece.beat_sec - INTRO_BEAT_COUNT) / BEATS_PER_PHRASE)
    phrases: list[list[Note]] = []
    while len(phrases) < phrase_count:
        verse = [compose_phrase(rng, scale, degree) for degree in (len(scale), middle_degree)]
        phrases += [opening, refrain, *verse, refrain]
    return [*phrases[: phrase_count - 1], refrain]


def build_time_axis(duration_sec: float) -> Signal:
    sample_indexes = np.arange(round(duration_sec * SAMPLE_RATE_HZ), dtype=np.float32)
    return sample_indexes / np.float32(SAMPLE_RATE_HZ)


def smooth_curve(curve: NDArray[np.float64], window_sec: float) -> NDArray[np.float64]:
    window = np.hanning(round(window_sec * CONTROL_RATE_HZ))
    return np.convolve(curve, window / window.sum(), mode="same")


def render_melody(piece: Piece) -> Signal:
    control_times = np.arange(piece.duration_sec * CONTROL_RATE_HZ) / CONTROL_RATE_HZ
    semitones, loudness = np.zeros_like(control_times), np.zeros_like(control_times)
    start_sec = INTRO_BEAT_COUNT * piece.beat_sec
    for phrase in compose_melody(piece):
        for index, (semitone, beat_count) in enumerate(phrase):
            length_sec = beat_count * piece.beat_sec
            is_last = index == len(phrase) - 1
            elapsed = np.arange(int(length_sec * CONTROL_RATE_HZ) + 1) / CONTROL_RATE_HZ
            first = int(start_sec * CONTROL_RATE_HZ)
            span = slice(first, first + len(elapsed))
            vibrato = 0.14 * np.clip(elapsed - 0.3, 0, 1) * np.sin(2 * np.pi * 5 * elapsed)
            release = np.clip((0.85 * length_sec - elapsed) / 0.7, 0, 1) if is_last else 1
            semitones[span] = (semitone + vibrato)[: len(semitones) - first]
            envelope = (0.65 + 0.35 * np.sin(np.pi * elapsed / length_sec)) * release
            loudness[span] = envelope[: len(loudness) - first]
            start_sec += length_sec

    times = np.arange(piece.duration_sec * SAMPLE_RATE_HZ) / SAMPLE_RATE_HZ
    # Smoothing the pitch steps gives the glide (meend) between notes.
    frequencies_hz = 2 * piece.tonic_hz * 2 ** (smooth_curve(semitones, 0.13) / 12)
    cycles = np.cumsum(np.interp(times, control_times, frequencies_hz)) / SAMPLE_RATE_HZ
    phase = (2 * np.pi * (cycles - np.floor(cycles))).astype(np.float32)
    tone = np.zeros_like(phase)
    for harmonic, gain in enumerate(FLUTE_HARMONIC_GAINS, start=1):
        tone += gain * np.sin(harmonic * phase)
    return tone * np.interp(times, control_times, smooth_curve(loudness, 0.12)).astype(np.float32)


def apply_fades(signal: Signal, fade_in_sec: float, fade_out_sec: float) -> Signal:
    fade_in, fade_out = (round(sec * SAMPLE_RATE_HZ) for sec in (fade_in_sec, fade_out_sec))
    signal[..., :fade_in] *= np.linspace(0, 1, fade_in)
    signal[..., -fade_out:] *= np.linspace(1, 0, fade_out) ** 2
    return signal


def render_tanpura_string(frequency_hz: float) -> Signal:
    """A pluck whose higher harmonics peak later, as a tanpura's curved bridge makes them."""
    times = build_time_axis(5)
    tone = np.zeros_like(times)
    for harmonic in range(1, 15):
        envelope = 0.5 + np.exp(-((times - 0.16 * harmonic) ** 2) / 0.5)
        tone += envelope * np.sin(2 * np.pi * harmonic * frequency_hz * times) / harmonic**1.15
    return apply_fades(tone * np.exp(-times / 2.4), 0.03, 1.5)


def render_manjira_strike(decay_sec: float) -> Signal:
    times = build_time_axis(1.5)
    tone = np.zeros_like(times)
    for frequency_hz, gain in MANJIRA_PARTIALS:
        tone += gain * np.sin(2 * np.pi * frequency_hz * times)
    return apply_fades(tone * np.exp(-times / decay_sec), 0.003, 0.5)


def render_loop(piece: Piece, pattern: list[tuple[float, Signal]], first_beat: int) -> Signal:
    """Repeat `pattern`, pairs of a beat offset and a sound, every four beats."""
    track = np.zeros(piece.duration_sec * SAMPLE_RATE_HZ, dtype=np.float32)
    for bar_beat in range(first_beat, int(piece.duration_sec / piece.beat_sec), 4):
        for beat_offset, sound in pattern:
            target = track[round((bar_beat + beat_offset) * piece.beat_sec * SAMPLE_RATE_HZ) :]
            target[: len(sound)] += sound[: len(target)]
    return track


def render_piece(piece: Piece) -> Signal:
    """Return samples of shape (2, sample_count), within ±PEAK_AMPLITUDE."""
    first_string_ratio = 3 / 4 if "P" in piece.swaras else 2 / 3
    first, tonic, low = (
        render_tanpura_string(piece.tonic_hz * ratio) for ratio in (first_string_ratio, 1, 0.5)
    )
    drone = render_loop(piece, [(0, first), (1, tonic), (1.75, tonic), (2.5, low)], first_beat=0)
    undamped, damped = render_manjira_strike(0.4), render_manjira_strike(0.07)
    beat = render_loop(
        piece,
        [(0, undamped), (1, damped), (1.5, damped), (2, undamped), (3, damped), (3.5, damped)],
        first_beat=INTRO_BEAT_COUNT + BEATS_PER_PHRASE,
    )
    melody = render_melody(piece)
    channels = np.stack([melody + 0.24 * drone + 0.03 * beat, melody + 0.17 * drone + 0.05 * beat])
    for channel, taps in zip(channels, ECHO_TAPS, strict=True):
        for delay_sec, gain in taps:
            delay = round(delay_sec * SAMPLE_RATE_HZ)
            channel[delay:] += gain * melody[:-delay]
    channels *= PEAK_AMPLITUDE / np.abs(channels).max()
    return apply_fades(channels, 0.05, 3)


def write_piece(piece: Piece, path: Path) -> None:
    samples = (render_piece(piece).T * np.iinfo(np.int16).max).astype("<i2")
    with wave.open(str(path), "wb") as output:
        output.setnchannels(2)
        output.setsampwidth(samples.itemsize)
        output.setframerate(SAMPLE_RATE_HZ)
        output.writeframes(samples.tobytes())
