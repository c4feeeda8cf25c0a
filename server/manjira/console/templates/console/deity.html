{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block title %}{{ deity.name if deity else "New deity or theme" }}{% endblock %}
{% block content %}
{{ ui.back_link("/console/deities", "Deities and themes") }}
<header class="page-header form-card">
  <h1{% if deity %} class="catalogue-title"{% endif %}>{{ self.title() }}</h1>
  {% if deity %}
  <div class="actions">
    {{ ui.link_button("/console/songs?deity_id=" ~ deity.id, "See songs", "music", "outlined") }}
    {{ ui.post_button("/console/deities/" ~ deity.id ~ "/delete", "Delete", icon_name="trash", confirmation=(
      "Delete " ~ deity.name ~ "?",
      "Its songs stay in the app without a deity. Its weekdays and festivals are deleted. This can't be undone.")) }}
  </div>
  {% endif %}
</header>
<form class="card stack form-card" method="post" enctype="multipart/form-data" data-warn-unsaved novalidate>
  {{ fields.hidden_inputs(form) }}
  <div class="field-grid">
    {{ fields.input(form.name) }}
    {{ fields.input(form.native_name) }}
    {{ fields.input(form.alternative_names, "field-wide", rows=2) }}
  </div>
  {{ fields.artwork_input(form.artwork_hash, deity and deity.id) }}
  <div class="actions"><button class="button">{{ "Save changes" if deity else "Add to the list" }}</button></div>
</form>
{% endblock %}
