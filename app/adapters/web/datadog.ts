import { datadogLogs } from '@datadog/browser-logs';
import { datadogRum, type RumEvent, type RumEventDomainContext } from '@datadog/browser-rum';
import type { StartMonitor } from '../../src/ports/monitor';
import { redactError } from '../redact-error';

export const startDatadog: StartMonitor = async ({ applicationId, ...settings }) => {
  const commonOptions = {
    ...settings,
    service: 'grocer-web',
    telemetrySampleRate: 0,
    trackAnonymousUser: false,
  };
  datadogLogs.init({
    ...commonOptions,
    forwardErrorsToLogs: false,
    beforeSend({ view }) {
      redactView(view);
      return true;
    },
  });
  datadogRum.init({
    ...commonOptions,
    applicationId,
    trackViewsManually: true,
    // Actions are named after the text that was tapped, and long tasks list the page's full URL.
    trackUserInteractions: false,
    trackLongTasks: false,
    sessionReplaySampleRate: 0,
    beforeSend: redactRumEvent,
  });

  const sdks = [datadogRum, datadogLogs];
  return {
    setTags: (tags) => sdks.forEach((sdk) => sdk.setGlobalContext(tags)),
    clearTags: () => sdks.forEach((sdk) => sdk.clearGlobalContext()),
    startView: (name) => datadogRum.startView({ name }),
  };
};

/** Returns whether to send the event. */
function redactRumEvent(event: RumEvent, context: RumEventDomainContext): boolean {
  redactView(event.view);
  if (event.type === 'resource') event.resource.url = removeQuery(event.resource.url);
  if (event.type !== 'error' || event.error.source === 'custom') return true;

  // beforeSend cannot modify an error's causes, so a redacted copy replaces the event.
  const { type, stack } = redactError(
    'error' in context && context.error instanceof Error ? context.error.stack : '',
  );
  const redactedError = Object.assign(new Error(type), { name: type, stack });
  datadogRum.addError(redactedError);
  datadogLogs.logger.error(type, {}, redactedError);
  return false;
}

function redactView(view: { url: string; referrer?: string }): void {
  view.url = removeQuery(view.url);
  view.referrer = '';
}

/** A query string can hold search text or an address. Paths hold only ids. */
function removeQuery(url: string): string {
  return url.replace(/[?#].*/, '');
}
