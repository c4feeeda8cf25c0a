import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { playerStrings } from '../../strings/player';
import { ArrowDown, ArrowUp, Trash } from '../../theme/icons';
import { playerSpring } from '../../theme/motion';
import { ReorderableSongRow } from './ReorderableSongRow';

const strings = playerStrings.reorder;
const INITIAL_ROW_COUNT = 12;
// In viewport heights: one visible, two above and two below.
const RENDER_WINDOW_SIZE = 5;
// Lets the list scroll and the rows swipe before a drag claims the touch.
const DRAG_ACTIVATION_DISTANCE = 10;

const getEntryKey = entry => entry.id;

/** @typedef {{id: string, song: object}} Entry */

/**
 * A virtualised song list with drag to reorder and swipe to remove. Other props go to the FlatList.
 *
 * @param {object} props
 * @param {Entry[]} props.entries
 * @param {string} props.removeLabel Names the removal in a row's menu, such as "Remove from queue".
 * @param {(entry: Entry) => void} props.onPressEntry
 * @param {(entry: Entry, toIndex: number) => void} props.onMoveEntry
 * @param {(entry: Entry) => void} props.onRemoveEntry Must remove the entry from `entries`.
 * @param {(entry: Entry, index: number) => object} [props.getRowProps] Returns further SongRow props.
 */
export function ReorderableSongList({
  entries,
  removeLabel,
  onPressEntry,
  onMoveEntry,
  onRemoveEntry,
  getRowProps,
  ...listProps
}) {
  function moveEntry(entry, toIndex) {
    onMoveEntry(entry, toIndex);
    AccessibilityInfo.announceForAccessibility(
      strings.moved(toIndex + 1, entries.length),
    );
  }

  function buildEditActions(entry, index) {
    return [
      index > 0 && {
        icon: ArrowUp,
        label: strings.moveUp,
        onPress: () => moveEntry(entry, index - 1),
      },
      index < entries.length - 1 && {
        icon: ArrowDown,
        label: strings.moveDown,
        onPress: () => moveEntry(entry, index + 1),
      },
      { icon: Trash, label: removeLabel, onPress: () => onRemoveEntry(entry) },
    ].filter(Boolean);
  }

  function renderEntry({ item: entry, getIndex, drag, isActive }) {
    const index = getIndex();
    const { extraActions = [], ...rowProps } =
      getRowProps?.(entry, index) ?? {};
    return (
      <ReorderableSongRow
        {...rowProps}
        song={entry.song}
        actions={[...extraActions, ...buildEditActions(entry, index)]}
        isDragging={isActive}
        onPress={() => onPressEntry(entry)}
        onDragStart={drag}
        onRemove={() => onRemoveEntry(entry)}
      />
    );
  }

  function completeDrag({ from, to }) {
    if (from !== to) {
      onMoveEntry(entries[from], to);
    }
  }

  return (
    <DraggableFlatList
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      onDragEnd={completeDrag}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      animationConfig={playerSpring}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      containerStyle={styles.fill}
      style={styles.fill}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
