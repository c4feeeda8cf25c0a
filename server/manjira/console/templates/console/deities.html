{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% block title %}Deities and themes{% endblock %}
{% block content %}
<header class="page-header">
  <div>
    <h1>Deities and themes</h1>
    <p class="text-secondary">Listeners browse by these, and search finds their songs by any of their names.</p>
  </div>
  {{ ui.link_button("/console/deities/new", "New deity or theme", "plus") }}
</header>
{% if deities %}
<div class="deity-grid">
  {% for deity in deities %}
  <a class="card summary" href="/console/deities/{{ deity.id }}">
    {{ ui.artwork(deity.id, deity.artwork_url) }}
    <span class="summary-text">
      <span class="summary-title">{{ [deity.name, deity.native_name] | details }}</span>
      <span class="caption">{{ deity.alternative_names | join(", ") or "No alternative names" }}</span>
    </span>
  </a>
  {% endfor %}
</div>
{% else %}
{{ ui.empty_state("No deities or themes yet", "Add one, then choose it for its songs.") }}
{% endif %}
{% endblock %}
