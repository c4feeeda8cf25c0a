{% import "console/ui.html" as ui with context %}

{% macro field_notes(field) %}
{% if field.errors %}
<p id="{{ field.id }}-notes" class="field-error" role="alert">{{ field.errors[0] }}</p>
{% elif field.description %}
<p id="{{ field.id }}-notes" class="field-hint">{{ field.description }}</p>
{% endif %}
{% endmacro %}

{% macro control(field) -%}
{{ field(
  aria_invalid="true" if field.errors else false,
  aria_describedby=field.id ~ "-notes" if field.errors or field.description else false,
  **kwargs) }}
{%- endmacro %}

{% macro input(field, class="") %}
<div class="field {{ class }}">
  {{ field.label }}
  {{ control(field, **kwargs) }}
  {{ field_notes(field) }}
</div>
{% endmacro %}

{% macro hidden_inputs(form) %}
{{ ui.csrf_input() }}
{{ form.initial_digests() }}
{% if form.errors %}<p class="notice notice-error">Nothing was saved yet. Check the marked fields.</p>{% endif %}
{% endmacro %}

{% macro collection_picker(field, placeholder="Search by title") %}
<div class="field picker" data-options-url="/console/{{ field.kind.model.__tablename__ }}/options">
  <label for="{{ field.id }}-search">{{ field.label.text }}</label>
  {{ field() }}
  <input id="{{ field.id }}-search" type="search" role="combobox" autocomplete="off" maxlength="200"
    aria-autocomplete="list" aria-expanded="false" aria-controls="{{ field.id }}-options"
    placeholder="{{ placeholder }}" value="{{ field.collection_title or '' }}"
    {% if field.errors %}aria-invalid="true" aria-describedby="{{ field.id }}-notes"{% endif %}>
  <ul id="{{ field.id }}-options" role="listbox" aria-label="Matches" tabindex="-1" hidden></ul>
  {{ field_notes(field) }}
</div>
{% endmacro %}

{% macro artwork_input(field, item_id, hint="A square image works best.", inherited_url=none) %}
<div class="artwork-field">
  {{ ui.artwork(item_id, "/artwork/" ~ field.data if field.data else inherited_url, "card") }}
  <div>
    <input type="hidden" name="{{ field.name }}" value="{{ field.data or '' }}">
    <div class="actions">
      <label class="button button-outlined file-button">
        {{ ui.icon("image") }}Choose artwork
        <input class="visually-hidden" type="file" name="{{ field.name }}" accept=".jpg,.jpeg,.png,.webp,.gif,.bmp"
          {% if field.errors %}aria-invalid="true" aria-describedby="{{ field.id }}-notes"{% endif %}>
      </label>
      {% if field.data %}<label class="checkbox"><input type="checkbox" name="remove_artwork">Remove artwork</label>{% endif %}
    </div>
    {{ field_notes(field) }}
    <p class="field-hint">{{ hint }}</p>
  </div>
</div>
{% endmacro %}

{% macro filter_bar(filters, placeholder) %}
<form class="filters" role="search" data-submit-on-change>
  <div class="search-field">
    {{ ui.icon("search") }}
    {{ filters.q(aria_label="Search", placeholder=placeholder) }}
  </div>
  {% for field in filters if field.choices %}
  {{ field(aria_label=field.label.text, class="chip" ~ (" is-selected" if field.data else "")) }}
  {% endfor %}
</form>
{% endmacro %}

{% macro upload_input(limits, label, is_multiple) %}
<label class="drop-zone">
  {{ ui.icon("upload") }}
  <span class="summary-title">{{ label }}</span>
  <span class="caption">MP3, M4A, FLAC, Ogg or WAV, up&nbsp;to&nbsp;{{ limits.max_bytes // 1000000 }}&nbsp;MB and {{ limits.max_hours }}&nbsp;hours</span>
  <input type="file" name="file" accept="{{ limits.extensions }}" data-max-bytes="{{ limits.max_bytes }}" {{ "multiple" if is_multiple }}>
</label>
<div class="upload-progress" hidden>
  <p class="caption" role="status"></p>
  <progress aria-label="Upload progress"></progress>
</div>
<ul class="upload-failures" role="list" aria-live="polite"></ul>
{% endmacro %}
