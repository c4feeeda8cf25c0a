{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block title %}{{ festival.name if festival else "New festival" }}{% endblock %}
{% block content %}
{{ ui.back_link("/console/featured", "Featured") }}
<header class="page-header form-card">
  <h1{% if festival %} class="catalogue-title"{% endif %}>{{ self.title() }}</h1>
  {% if festival %}
  {{ ui.post_button("/console/featured/festivals/" ~ festival.id ~ "/delete", "Delete", icon_name="trash",
    confirmation=("Delete " ~ festival.name ~ "?", "Home will offer the usual choice for that weekday.")) }}
  {% endif %}
</header>
<form class="card stack form-card" method="post" data-warn-unsaved novalidate>
  {{ fields.hidden_inputs(form) }}
  <div class="field-grid">
    {{ fields.input(form.name, "field-wide") }}
    {{ fields.input(form.falls_on) }}
    {{ fields.input(form.deity_id) }}
  </div>
  <div class="actions"><button class="button">{{ "Save changes" if festival else "Add festival" }}</button></div>
</form>
{% endblock %}
