import { App } from '@kilowage/mobile/src/App';
import { createCommonServices } from '@kilowage/mobile/src/services/platform/commonServices';
import type { PlatformServices } from '@kilowage/mobile/src/services/platform/types';
import type { ReactElement } from 'react';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserTokenStorage } from './browserTokenStorage';

const services: PlatformServices = {
  ...createCommonServices(),
  tokenStorage: browserTokenStorage,
  DatePicker: BrowserDatePicker,
  files: browserFiles,
};

export function PreviewRoot(): ReactElement {
  return <App services={services} />;
}
