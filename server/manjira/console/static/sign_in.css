body {
  justify-content: center;
  padding-bottom: 16vh;
}
body > svg {
  position: fixed;
  bottom: -24rem;
  left: calc(50% - 24rem);
  z-index: -1;
  width: 48rem;
  height: 48rem;
  color: #ffc98f;
  opacity: 0.2;
}
input:focus-visible {
  outline-offset: -1px;
}
@media (prefers-color-scheme: dark) {
  body {
    background: linear-gradient(165deg, #2b0c0a, #6e2a10);
  }
}
