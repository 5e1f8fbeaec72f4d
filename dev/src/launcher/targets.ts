import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../environment';

export const API_PORT = 4000;
export const BUNDLER_PORT = 8081;

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface LaunchTarget {
  /** The address that the API listens on and the app connects to. */
  apiHost: string;
  corsOrigins: string[];
  appCommand: { command: string; cwd: string };
  appInstruction: string;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface)
    throw new Error('No LAN address found. Set HOST to an IPv4 address that the phone can reach.');
  return lanInterface.address;
}

export function createPreviewTarget(): LaunchTarget {
  const previewUrl = `http://localhost:${BUNDLER_PORT}`;
  return {
    apiHost: LOOPBACK_ADDRESS,
    corsOrigins: [previewUrl, `http://${LOOPBACK_ADDRESS}:${BUNDLER_PORT}`],
    appCommand: { command: 'npm start -w dev/preview', cwd: REPOSITORY_DIRECTORY },
    appInstruction: previewUrl,
  };
}

/** `host` selects the interface on a computer that has several. */
export function createPhoneTarget(host: string | undefined): LaunchTarget {
  return {
    apiHost: host || findLanAddress(),
    corsOrigins: [],
    appCommand: {
      command: `npx expo start --port ${BUNDLER_PORT}`,
      cwd: join(REPOSITORY_DIRECTORY, 'apps/mobile'),
    },
    appInstruction: 'scan the QR code below with a phone on the same network',
  };
}
