import {
  CoreConfiguration,
  DdLogs,
  DdRum,
  DdSdkReactNative,
  type RumConfigurationOptions,
  TrackingConsent,
} from '@datadog/mobile-react-native';
import { DATADOG_REGION_BY_SITE } from '@grocer/core/monitoring/api';
import type { StartMonitor } from '../../src/ports/monitor';
import { redactError } from '../redact-error';

const redactAndLogError: RumConfigurationOptions['errorEventMapper'] = (event) => {
  const { type, stack } = redactError(event.stacktrace);
  void DdLogs.error(type, type, type, stack);
  // The SDK copies the original error, message included, into `context`.
  return { ...event, message: type, stacktrace: stack, context: {} };
};

export const startDatadog: StartMonitor = async ({ clientToken, applicationId, site, env }) => {
  await DdSdkReactNative.initialize(
    new CoreConfiguration(clientToken, env, TrackingConsent.GRANTED, {
      site: DATADOG_REGION_BY_SITE[site],
      service: 'grocer-phone',
      logsConfiguration: {},
      rumConfiguration: {
        applicationId,
        trackErrors: true,
        errorEventMapper: redactAndLogError,
        // Actions are named after accessibility labels, and this SDK cannot redact a resource's query string.
        trackInteractions: false,
        trackResources: false,
        telemetrySampleRate: 0,
      },
    }),
  );
  return {
    setTags: (tags) => void DdSdkReactNative.addAttributes(tags),
    clearTags: () => void DdSdkReactNative.removeAttributes(['storeId', 'role']),
    startView: (name) => void DdRum.startView(name, name),
  };
};
