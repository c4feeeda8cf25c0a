{% extends "public_page.html" %}
{% macro password_field(name, label, error) %}
<label for="{{ name }}">{{ label }}</label>
<input id="{{ name }}" name="{{ name }}" type="password" autocomplete="new-password" required
  {% if invalid_field == name %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
{% if invalid_field == name %}<p id="{{ name }}-error" class="field-error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
<h1>Choose a new password</h1>
<p class="text-secondary">Use 8 to 64 characters, with a letter and a digit.</p>
<form method="post" action="/reset-password">
  <input type="hidden" name="token" value="{{ token }}">
  {{ password_field("password", "New password", "That password needs 8 to 64 characters, a letter and a digit.") }}
  {{ password_field("confirmation", "Type it again", "The two passwords don't match.") }}
  <button class="button">Save password</button>
</form>
{% endblock %}
