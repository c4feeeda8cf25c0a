{% extends "document.html" %}
{% import "console/ui.html" as ui with context %}
{% block head %}
{% for name in ("layout", "buttons", "fields", "file_fields", "lists", "overlays", "pages") %}
<link rel="stylesheet" href="/console/static/{{ name }}.css">
{% endfor %}
<script type="module" src="/console/static/console.js"></script>
{% endblock %}
{% block body %}
<a class="skip-link button" href="#content">Skip to content</a>
<header class="sidebar">
  <a class="wordmark" href="/console/">{% include "rosette.html" %} manjira</a>
  {% if "email" in request.session %}
  <nav aria-label="Console">
    {% for path, label, icon_name in (
      ("", "Overview", "house"),
      ("songs", "Songs", "music"),
      ("albums", "Albums", "disc-3"),
      ("movies", "Movies", "clapperboard"),
      ("deities", "Deities", "flower"),
      ("featured", "Featured", "calendar-days"),
      ("uploads", "Uploads", "upload"),
      ("reports", "Reports", "flag"),
    ) %}
    <a href="/console/{{ path }}"{% if request.url.path.split("/")[2] == path %} aria-current="page"{% endif %}>{{ ui.icon(icon_name) }}{{ label }}</a>
    {% endfor %}
  </nav>
  <form class="account" method="post" action="/console/sign-out">
    {{ ui.csrf_input() }}
    <span class="caption" title="{{ request.session.email }}">{{ request.session.email }}</span>
    <button class="icon-button icon-button-tonal" aria-label="Sign out" title="Sign out">{{ ui.icon("log-out") }}</button>
  </form>
  {% endif %}
</header>
<main id="content">{% block content %}{% endblock %}</main>
<div class="floating-bars">
  {% if toast %}<p class="toast" role="status">{{ ui.icon("check") }}{{ toast }}</p>{% endif %}
  {% block floating_bar %}{% endblock %}
  <section class="player" aria-label="Player" hidden>
    <audio preload="none"></audio>
    <button class="icon-button icon-button-primary play-button" aria-label="Play" aria-pressed="false">{{ ui.icon("play") }}{{ ui.icon("pause") }}</button>
    <div class="player-body">
      <span class="summary-title"></span>
      <span class="caption" data-role="time"></span>
      <input type="range" aria-label="Position" max="0" value="0">
    </div>
    <button class="icon-button" aria-label="Close player" data-role="close">{{ ui.icon("x") }}</button>
  </section>
</div>
<dialog id="confirmation" aria-labelledby="confirmation-title">
  <h2 id="confirmation-title"></h2>
  <p class="text-secondary"></p>
  <form method="dialog" class="actions actions-end">
    <button class="button button-outlined" autofocus>Cancel</button>
    <button class="button" value="confirmed"></button>
  </form>
</dialog>
{% endblock %}
