const NOTE_GAP = 10;
/** Two lines are also the minimum touch target. */
const MIN_LINE_COUNT = 2;
const MAX_LINE_COUNT = 8;

interface MarginNote {
  /** The top of the text line that holds the note's marker. */
  markerTop: number;
  lineCount: number;
}

/**
 * Gives each note a `top` beside its marker and clamps its `lineCount` to the space above the next marker.
 * Where markers are too close even for clamped notes, the later notes move down.
 */
export function stackMarginNotes<Note extends MarginNote>(
  notes: Note[],
  lineHeight: number,
): (Note & { top: number })[] {
  let minTop = 0;
  return notes.map((note, index) => {
    const top = Math.max(note.markerTop, minTop);
    const nextMarkerTop = notes[index + 1]?.markerTop ?? Infinity;
    const availableLineCount = Math.floor((nextMarkerTop - NOTE_GAP - top) / lineHeight);
    const lineCount = Math.max(MIN_LINE_COUNT, Math.min(note.lineCount, availableLineCount, MAX_LINE_COUNT));
    minTop = top + lineCount * lineHeight + NOTE_GAP;
    return { ...note, top, lineCount };
  });
}
