body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100vh;
  padding: 3rem 1.375rem;
  background: linear-gradient(165deg, #6b1a17, #a23c1a 60%, #c2531f);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  margin-bottom: 2rem;
  color: #fff8f0;
  font-size: 2rem;
  font-weight: 600;
  letter-spacing: -0.03em;
}

main {
  width: 100%;
  max-width: 24rem;
  padding: 1.5rem;
  border-radius: 22px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

h1 {
  margin: 0;
  font-size: 1.5rem;
  font-weight: 600;
}

p {
  margin: 0.25rem 0 0;
}

label,
.button {
  margin-top: 1.25rem;
}

.button {
  width: 100%;
  min-height: 3.125rem;
}

.artwork {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 1.25rem;
  border-radius: 14px;
  object-fit: cover;
}

.footnote {
  margin-top: 1rem;
  font-size: 0.875rem;
  text-align: center;
}
