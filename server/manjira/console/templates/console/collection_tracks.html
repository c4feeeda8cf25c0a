{% extends "console/collection.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% block tab %}
{% if listing.items %}
{# The arrows renumber whole discs, which needs every track on the page. #}
{% set has_arrows = not listing.next_cursor and "cursor" not in request.query_params %}
<form class="stack" method="post" data-warn-unsaved data-track-order novalidate>
  {{ ui.csrf_input() }}
  <table class="song-table track-table">
    <thead>
      <tr>
        <th scope="col" class="number-cell">Disc</th>
        <th scope="col" class="number-cell">Track</th>
        <th scope="col">Song</th>
        <th scope="col" class="length-cell wide-only">Length</th>
        {% if has_arrows %}<th scope="col" class="arrows-cell wide-only"><span class="visually-hidden">Move</span></th>{% endif %}
        <th scope="col" class="play-cell"><span class="visually-hidden">Listen</span></th>
      </tr>
    </thead>
    <tbody>
      {% for song in listing.items %}
      {% set form = forms[song.id] %}
      <tr>
        <td>{{ fields.control(form.disc_number, aria_label="Disc of " ~ song.title, placeholder="1", data_role="disc") }}</td>
        <td>{{ fields.control(form.track_number, aria_label="Track number of " ~ song.title, data_role="track") }}</td>
        <td>
          {{ form.initial_digests() }}
          {{ ui.song_summary(song, [song.native_title, song.singer]) }}
          {{ fields.field_notes(form.disc_number) }}
          {{ fields.field_notes(form.track_number) }}
        </td>
        <td class="length-cell caption wide-only">{{ song.duration_sec | duration }}</td>
        {% if has_arrows %}
        <td class="arrows-cell wide-only">
          <button type="button" class="icon-button" data-move="up" aria-label="Move {{ song.title }} up">{{ ui.icon("arrow-up") }}</button><button type="button" class="icon-button" data-move="down" aria-label="Move {{ song.title }} down">{{ ui.icon("arrow-down") }}</button>
        </td>
        {% endif %}
        <td>{{ ui.play_button(song) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  <div class="actions sticky-actions">
    <button class="button">Save order</button>
    <span class="caption">By disc, then track; songs without a number come last.</span>
  </div>
</form>
{{ ui.cursor_pagination(listing) }}
{% else %}
{{ ui.empty_state("No songs yet", "Upload them with Add songs, or select existing ones under Songs and choose Edit.") }}
{% endif %}
{% endblock %}
