{% extends "public_page.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block title %}Sign in to the console{% endblock %}
{% block head %}{{ super() }}<link rel="stylesheet" href="/console/static/sign_in.css">{% endblock %}
{% block body %}{{ super() }}{% include "rosette.html" %}{% endblock %}
{% block content %}
<h1>Catalogue console</h1>
<p class="text-secondary">Sign in with your operator account.</p>
<form method="post">
  {{ ui.csrf_input() }}
  {{ fields.input(form.email, autocomplete="username", autofocus=not form.email.data) }}
  {{ fields.input(form.password, autocomplete="current-password", autofocus=form.email.data is string) }}
  {% if message %}<p class="field-error" role="alert">{{ message }}</p>{% endif %}
  <button class="button">Sign in</button>
</form>
<p class="footnote text-secondary">Forgot your password? Whoever runs your Manjira server can reset it.</p>
{% endblock %}
