"""Development seed: a generated catalogue with its media, listeners and test logins."""
