{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<div class="empty-state error-state">
  <span class="empty-state-rosette">{% include "rosette.html" %}</span>
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
  <div class="actions">
    <button class="button" data-go-back>Go back</button>
    {{ ui.link_button("/console/", "Overview", variant="outlined") }}
  </div>
</div>
{% endblock %}
