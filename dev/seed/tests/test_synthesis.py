# ruff: noqa: ANN001, ANN201
import numpy as np
import pytest

from dev.seed.synthesis import SAMPLE_RATE_HZ, read_pieces, render_piece


@pytest.fixture(scope="module", params=read_pieces(), ids=lambda piece: piece.raga)
def samples(request):
    return render_piece(request.param)


def test_piece_does_not_clip(samples):
    assert np.abs(samples).max() < 1


def test_piece_starts_and_ends_in_silence(samples):
    assert np.abs(samples[:, [0, -1]]).max() < 1e-4


def test_piece_has_no_clicks(samples):
    # No partial is above 8 kHz, so only a discontinuity puts energy above 10 kHz.
    spectrum = np.fft.rfft(samples[0])
    spectrum[np.fft.rfftfreq(samples.shape[1], 1 / SAMPLE_RATE_HZ) < 10_000] = 0

    assert np.abs(np.fft.irfft(spectrum)).max() < 1e-3
