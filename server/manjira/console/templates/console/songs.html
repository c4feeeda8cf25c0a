{% extends "console/layout.html" %}
{% import "console/ui.html" as ui with context %}
{% import "console/fields.html" as fields with context %}
{% set return_query = "?" ~ {"next": current_path} | urlencode %}
{% block title %}Songs{% endblock %}
{% block content %}
<header class="page-header">
  <h1>Songs</h1>
  {{ ui.link_button("/console/uploads", "Upload songs", "upload") }}
</header>
{{ fields.filter_bar(filters, "Title, singer, album or first line") }}
{% if listing.items %}
<form id="selection" method="post" action="/console/songs/edit{{ return_query }}">
  {{ ui.csrf_input() }}
  <table class="song-table">
    <thead>
      <tr>
        <th scope="col" class="checkbox-cell"><label class="checkbox"><input type="checkbox" aria-label="Select all on this page" data-select-all></label></th>
        <th scope="col">Song</th>
        <th scope="col" class="album-cell wide-only">Album or movie</th>
        <th scope="col" class="language-cell wide-only">Language</th>
        <th scope="col" class="length-cell wide-only">Length</th>
        <th scope="col" class="play-cell"><span class="visually-hidden">Listen</span></th>
      </tr>
    </thead>
    <tbody>
      {% for song in listing.items %}
      <tr>
        <td><label class="checkbox"><input type="checkbox" name="song_id" value="{{ song.id }}" aria-label="Select {{ song.title }}"></label></td>
        <td>{{ ui.song_summary(song, [song.native_title, song.singer]) }}</td>
        <td class="wide-only">
          {% if song.album_id %}<a class="cell-line" href="/console/albums/{{ song.album_id }}">{{ song.album_title }}</a>{% endif %}
          {% if song.movie_id %}<a class="cell-line" href="/console/movies/{{ song.movie_id }}">{{ song.movie_title }}</a>{% endif %}
        </td>
        <td class="wide-only"><span class="cell-line">{{ song.language | language_name }}</span><span class="caption cell-line">{{ song.deity_name or "" }}</span></td>
        <td class="length-cell caption wide-only">{{ song.duration_sec | duration }}</td>
        <td>{{ ui.play_button(song) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  <dialog id="bulk-edit" aria-labelledby="bulk-edit-title">
    <h2 id="bulk-edit-title">Edit the selected songs</h2>
    <p class="text-secondary">Only the fields that you fill in change.</p>
    <div class="field-grid">
      {{ fields.collection_picker(form.album_id) }}
      {{ fields.collection_picker(form.movie_id) }}
      {{ fields.input(form.language) }}
      {{ fields.input(form.deity_id) }}
      {{ fields.input(form.singer, "field-wide") }}
    </div>
    <div class="actions actions-end">
      <button type="button" class="button button-outlined" data-close-dialog>Cancel</button>
      <button class="button">Save changes</button>
    </div>
  </dialog>
</form>
{% elif request.query_params.values() | select | list %}
{% call ui.empty_state("No songs match", "Try another spelling, or fewer filters.") %}
{{ ui.link_button("/console/songs", "Show all songs") }}
{% endcall %}
{% else %}
{{ ui.empty_state("Add your first songs", "Upload recordings, and they will be listed here.") }}
{% endif %}
{{ ui.cursor_pagination(listing) }}
{% endblock %}
{% block floating_bar %}
<div class="selection-bar" role="group" aria-label="Selected songs" hidden>
  <strong role="status"></strong>
  <button class="button button-text" form="selection" formaction="/console/songs/status/active{{ return_query }}">Restore</button>
  <button class="button button-text" form="selection" formaction="/console/songs/status/withdrawn{{ return_query }}"
    data-confirm-title="Withdraw the selected songs?"
    data-confirm-message="Listeners won't be able to play them. Ratings and playlist entries are kept, and you can restore them at any time.">Withdraw</button>
  <button class="button" data-open-dialog="bulk-edit">Edit</button>
</div>
{% endblock %}
