{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/console/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro artwork(item_id, url, size="list") -%}
<span class="artwork artwork-{{ size }} gradient-{{ item_id.int % 8 if item_id else 0 }}">
  {%- include "rosette.html" %}
  {%- if url %}<img src="{{ url }}?size={{ size }}" alt="" loading="lazy">{% endif -%}
</span>
{%- endmacro %}

{% macro csrf_input() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{# A form of one button. `confirmation` is a (question, consequence) pair to ask first. #}
{% macro post_button(action, label, variant="outlined", icon_name=none, confirmation=none) %}
<form method="post" action="{{ action }}">
  {{ csrf_input() }}
  <button class="button button-{{ variant }}"
    {% if confirmation %}data-confirm-title="{{ confirmation[0] }}" data-confirm-message="{{ confirmation[1] }}"{% endif %}>
    {% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ label }}
  </button>
</form>
{% endmacro %}

{% macro link_button(href, label, icon_name=none, variant="primary") -%}
<a class="button button-{{ variant }}" href="{{ href }}">{% if icon_name %}{{ icon(icon_name) }}{% endif %}{{ label }}</a>
{%- endmacro %}

{% macro back_link(href, label) -%}
<a class="back-link" href="{{ href }}">{{ icon("chevron-left") }}{{ label }}</a>
{%- endmacro %}

{% macro segment(href, label, is_current, count=none) -%}
<a href="{{ href }}"{% if is_current %} aria-current="page"{% endif %}>{{ label }}{% if count %} {{ count | number }}{% endif %}</a>
{%- endmacro %}

{% macro play_button(song, variant="plain") -%}
<button type="button" class="icon-button icon-button-{{ variant }} play-button" aria-pressed="false"
  aria-label="Play {{ song.title }}" data-title="{{ song.title }}"
  data-audio-url="/console/songs/{{ song.id }}/audio?v={{ song.audio_version }}">{{ icon("play") }}{{ icon("pause") }}</button>
{%- endmacro %}

{% macro song_summary(song, details) %}
<a class="summary{{ ' is-withdrawn' if song.status == 'withdrawn' }}" href="/console/songs/{{ song.id }}">
  {{ artwork(song.id, song.artwork_url) }}
  <span class="summary-text">
    <span class="summary-title">{{ song.title }}</span>
    <span class="caption">{% if song.status == "withdrawn" %}<span class="badge">Withdrawn</span> {% endif %}{{ details | details }}</span>
  </span>
</a>
{% endmacro %}

{% macro card_link(href, item_id, artwork_url, title, details, is_withdrawn=false) %}
<a class="cover-card{{ ' is-withdrawn' if is_withdrawn }}" href="{{ href }}">
  {{ artwork(item_id, artwork_url, "card") }}
  <span class="summary-title">{{ title }}</span>
  <span class="caption">{{ details | details }}</span>
</a>
{% endmacro %}

{% macro empty_state(title, message) %}
<div class="empty-state">
  <span class="empty-state-rosette">{% include "rosette.html" %}</span>
  <h2>{{ title }}</h2>
  <p>{{ message }}</p>
  {% if caller %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro pagination(previous_label, previous_url, next_url) %}
{% if previous_url or next_url %}
<nav class="pagination" aria-label="Pages">
  {% if previous_url %}{{ link_button(previous_url, previous_label, "chevron-left", "outlined") }}{% endif %}
  {% if next_url %}<a class="button button-outlined" rel="next" href="{{ next_url }}">Next page{{ icon("chevron-right") }}</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro cursor_pagination(listing) %}
{% if listing.is_truncated %}
<p class="pagination caption">Only the best matches are shown. Add a word to narrow the search.</p>
{% endif %}
{{ pagination("First page",
  request.query_params.get("cursor") and build_page_url(cursor=none),
  listing.next_cursor and build_page_url(cursor=listing.next_cursor)) }}
{% endmacro %}

{% macro numbered_pagination(page_number, has_next_page) %}
{{ pagination("Previous page",
  page_number > 1 and build_page_url(page=page_number - 1),
  has_next_page and build_page_url(page=page_number + 1)) }}
{% endmacro %}
