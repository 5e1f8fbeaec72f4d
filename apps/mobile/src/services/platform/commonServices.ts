import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { appLifecycle } from './appLifecycle';
import { createConnectivity } from './connectivity';
import { readHttpConfig } from './httpConfig';
import { systemClock } from './systemClock';
import type { PlatformServices } from './types';

const DATABASE_NAME = 'kilowage.db';

type CommonServices = Omit<PlatformServices, 'tokenStorage' | 'DatePicker' | 'files'>;

/** The services whose libraries also run in a browser. Imports no native-only module. */
export function createCommonServices(): CommonServices {
  return {
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    connectivity: createConnectivity(),
    lifecycle: appLifecycle,
    clock: systemClock,
    generateUuid: randomUUID,
    http: readHttpConfig(),
  };
}
