import { Refusal } from '@grocer/core/refusal';
import { kml } from '@tmcw/togeojson';
import { DOMParser, type Node, onErrorStopParsing } from '@xmldom/xmldom';
import { z } from 'zod';

const MAX_XML_TAGS = 50_000;
const MAX_XML_DEPTH = 30;

const simpleGeometry = z.object({ type: z.string(), coordinates: z.array(z.unknown()) });
export type SimpleGeometry = z.output<typeof simpleGeometry>;

const geometryList = z.union([
  simpleGeometry.transform((geometry) => [geometry]),
  z.object({ geometries: z.array(simpleGeometry) }).transform(({ geometries }) => geometries),
]);

const feature = z
  .object({ geometry: geometryList.nullable(), properties: z.record(z.string(), z.unknown()).catch({}) })
  .transform(({ geometry, properties }) => ({ geometries: geometry ?? [], properties }));
export type ParsedFeature = z.output<typeof feature>;

/** A GeoJSON document is a feature collection, one feature or one geometry. */
const featureList = z.union([
  z.object({ features: z.array(feature) }).transform(({ features }) => features),
  feature.transform((parsedFeature) => [parsedFeature]),
  geometryList.transform((geometries) => [{ geometries, properties: {} }]),
]);

/** Parses GeoJSON or KML. The format is taken from the content, not from the file's name. */
export async function parseZoneFile(file: File): Promise<ParsedFeature[]> {
  if (/\.kmz$/i.test(file.name))
    throw createFileRefusal('This is a KMZ file. Export the map as KML instead.');
  const text = decodeUtf8(await file.arrayBuffer()).trim();
  if (text === '') throw createFileRefusal('This file is empty.');
  try {
    return featureList.parse(text.startsWith('<') ? convertKml(text) : JSON.parse(text));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw createFileRefusal(
      "This file is damaged, or isn't GeoJSON or KML. Export it again as one of those.",
    );
  }
}

export function createFileRefusal(message: string): Refusal {
  return new Refusal('unreadable_file', message, 'file');
}

function decodeUtf8(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileRefusal("This file isn't UTF-8 text. Save it again as GeoJSON or KML, in UTF-8.");
  }
}

function convertKml(text: string): unknown {
  const complexityRefusal = createFileRefusal('This map has too much in it. Export only the delivery areas.');
  if (text.split('<', MAX_XML_TAGS + 1).length > MAX_XML_TAGS) throw complexityRefusal;
  const document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  if (exceedsDepth(document, MAX_XML_DEPTH)) throw complexityRefusal;

  // togeojson silently drops a position that has a space after its comma.
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    const values = (element.textContent ?? '').split(',');
    element.textContent = values.map((value) => value.trim()).join(',');
  }
  return kml(document);
}

function exceedsDepth(node: Node, maxDepth: number): boolean {
  return maxDepth < 0 || Array.from(node.childNodes ?? []).some((child) => exceedsDepth(child, maxDepth - 1));
}
