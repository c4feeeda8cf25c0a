<svg width="36" height="36" viewBox="-50 -50 100 100" fill="currentColor" aria-hidden="true">
  <use href="/static/favicon.svg#rosette" />
</svg>
