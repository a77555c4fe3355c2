import type { Point } from '@grocer/core/addresses/point';
import {
  findInsertionIndex,
  getEditableVertices,
  MAX_EDITABLE_VERTICES,
  toPolygon,
} from '@grocer/core/delivery/outline';
import type { ZoneShape } from '@grocer/core/delivery/zone-shape';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import type { MapHandle } from '../../../ui/map/MapView';

interface Vertex extends Point {
  id: string;
  /** The id of the next edge's midpoint handle. A vertex made from that handle keeps it, so a drag continues. */
  midpointId: string;
}

interface Outline {
  /** Undefined for an initial shape that cannot be edited vertex by vertex. */
  vertices: Vertex[] | undefined;
  /** While drawing, a tap appends a vertex. Otherwise it inserts one into the nearest edge. */
  isDrawing: boolean;
}

export interface OutlineEditor extends Outline {
  handles: MapHandle[];
  addVertex: (point: Point) => void;
  /** Undefined while no vertex is selected. */
  removeSelectedVertex: (() => void) | undefined;
  /** Undefined while there is nothing to undo. */
  undoChange: (() => void) | undefined;
  clearOutline: () => void;
  replaceOutline: (shape: ZoneShape) => void;
}

export function useOutlineEditor(
  initialShape: ZoneShape,
  onChange: (shape: ZoneShape) => void,
): OutlineEditor {
  const [outline, setOutline] = useState(() => toOutline(initialShape));
  const [undoStack, setUndoStack] = useState<Outline[]>([]);
  const [selectedId, setSelectedId] = useState<string>();
  const vertices = outline.vertices ?? [];
  const canAddVertex = outline.vertices !== undefined && vertices.length < MAX_EDITABLE_VERTICES;

  function saveUndoState(): void {
    setUndoStack([...undoStack, outline]);
  }

  function applyOutline(changes: Partial<Outline>): void {
    const nextOutline = { ...outline, ...changes };
    setOutline(nextOutline);
    onChange(nextOutline.vertices ? toPolygon(nextOutline.vertices) : initialShape);
  }

  function commitOutline(changes: Partial<Outline>): void {
    saveUndoState();
    applyOutline(changes);
  }

  function undoChange(): void {
    applyOutline(undoStack.at(-1) ?? outline);
    setUndoStack(undoStack.slice(0, -1));
  }

  function createVertexHandle({ id, lat, lng }: Vertex, index: number): MapHandle {
    const isSelected = id === selectedId;
    return {
      id,
      lat,
      lng,
      kind: isSelected ? 'selectedVertex' : 'vertex',
      label: isSelected ? `Corner ${index + 1}, selected` : `Corner ${index + 1}`,
      onPress: () => setSelectedId(isSelected ? undefined : id),
      onDragStart: saveUndoState,
      onDrag: (point) => applyOutline({ vertices: moveVertex(vertices, id, point) }),
    };
  }

  function createMidpointHandle(start: Vertex, index: number): MapHandle {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    const midpoint = { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
    return {
      ...midpoint,
      id: start.midpointId,
      kind: 'midpoint',
      label: `Add a corner after corner ${index + 1}`,
      onPress: () => commitOutline({ vertices: insertVertex(vertices, index + 1, midpoint) }),
      onDragStart: saveUndoState,
      onDrag: (point) => applyOutline({ vertices: insertVertex(vertices, index + 1, point) }),
    };
  }

  const midpointHandles = canAddVertex && vertices.length >= 3 ? vertices.map(createMidpointHandle) : [];
  const unselectedVertices = vertices.filter(({ id }) => id !== selectedId);
  const hasSelection = unselectedVertices.length < vertices.length;

  return {
    ...outline,
    handles: [...midpointHandles, ...vertices.map(createVertexHandle)],
    addVertex(point) {
      if (!canAddVertex) return;
      const index = outline.isDrawing ? vertices.length : findInsertionIndex(vertices, point);
      commitOutline({ vertices: insertVertex(vertices, index, point) });
    },
    removeSelectedVertex: hasSelection ? () => commitOutline({ vertices: unselectedVertices }) : undefined,
    undoChange: undoStack.length > 0 ? undoChange : undefined,
    clearOutline: () => commitOutline({ vertices: [], isDrawing: true }),
    replaceOutline: (shape) => commitOutline(toOutline(shape)),
  };
}

function toOutline(shape: ZoneShape): Outline {
  const vertices = getEditableVertices(shape)?.map((point) => ({
    ...point,
    id: nanoid(),
    midpointId: nanoid(),
  }));
  return { vertices, isDrawing: vertices?.length === 0 };
}

function moveVertex(vertices: Vertex[], id: string, point: Point): Vertex[] {
  return vertices.map((vertex) => (vertex.id === id ? { ...vertex, ...point } : vertex));
}

function insertVertex(vertices: Vertex[], index: number, point: Point): Vertex[] {
  const previous = vertices[index - 1];
  const inserted = { ...point, id: previous?.midpointId ?? nanoid(), midpointId: nanoid() };
  if (!previous) return [inserted, ...vertices];
  return [
    ...vertices.slice(0, index - 1),
    { ...previous, midpointId: nanoid() },
    inserted,
    ...vertices.slice(index),
  ];
}
