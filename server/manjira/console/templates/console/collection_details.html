{% extends "console/collection.html" %}
{% import "console/fields.html" as fields with context %}
{% block tab %}
<form class="card stack form-card" method="post" enctype="multipart/form-data" data-warn-unsaved novalidate>
  {{ fields.hidden_inputs(form) }}
  <div class="field-grid">
    {{ fields.input(form.title) }}
    {{ fields.input(form.native_title) }}
    {{ fields.input(form.language) }}
    {{ fields.input(form.year) }}
    {% if "external_movie_id" in form %}{{ fields.input(form.external_movie_id) }}{% endif %}
  </div>
  {{ fields.artwork_input(form.artwork_hash, collection and collection.id) }}
  <div class="actions"><button class="button">{{ "Save changes" if collection else "Create " ~ section.noun }}</button></div>
</form>
{% endblock %}
