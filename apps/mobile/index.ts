import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './src/App';
import { NativeDatePicker } from './src/components/NativeDatePicker';
import { createCommonServices } from './src/services/platform/commonServices';
import { nativeFiles } from './src/services/platform/nativeFiles';
import { secureTokenStorage } from './src/services/platform/secureTokenStorage';
import type { PlatformServices } from './src/services/platform/types';

const services: PlatformServices = {
  ...createCommonServices(),
  tokenStorage: secureTokenStorage,
  DatePicker: NativeDatePicker,
  files: nativeFiles,
};

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
