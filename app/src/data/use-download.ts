import type { Args, download, Endpoint } from '@grocer/core/endpoint';
import { usePorts } from '../ports/ports';
import type { NamedBlob } from '../ports/save-file';
import { useApi } from './use-api';

type DownloadEndpoint = Endpoint & { output: typeof download };

/** Fetches a `download` endpoint as the signed-in user, and saves or shares the file. */
export function useDownload<E extends DownloadEndpoint>(endpoint: E): (args: Args<E>) => Promise<void> {
  const fetchFile = useFetchFile(endpoint);
  const { saveFile } = usePorts();
  return async (args) => saveFile(await fetchFile(args));
}

/** Fetches a `download` endpoint that responds with HTML, and prints the document. */
export function usePrint<E extends DownloadEndpoint>(endpoint: E): (args: Args<E>) => Promise<void> {
  const fetchFile = useFetchFile(endpoint);
  const { printHtml } = usePorts();
  return async (args) => {
    const { blob } = await fetchFile(args);
    // React Native's Blob has no text().
    await printHtml(await new Response(blob).text());
  };
}

export function useFetchFile<E extends DownloadEndpoint>(endpoint: E): (args: Args<E>) => Promise<NamedBlob> {
  const call = useApi();
  return async (args) => (await call(endpoint, args)) as unknown as NamedBlob;
}
